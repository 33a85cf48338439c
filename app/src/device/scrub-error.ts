/** `at name (address at file:line:column)`, as Hermes writes it. */
const STACK_FRAME = /^ {4}at [\w$.<>?]+ \((address at )?\S+:\d+:\d+\)$/;

/** Keeps only an error's class and call stack, since its message and fields can quote the user's data. */
export function scrubError(error: unknown): Error {
  const isError = error instanceof Error;
  const scrubbed = new Error(isError ? error.constructor.name : typeof error);
  const stack = isError ? (error.stack ?? '').replace(error.message, '') : '';
  const frames = stack.split('\n').filter((line) => STACK_FRAME.test(line));
  scrubbed.stack = [String(scrubbed), ...frames].join('\n');
  return scrubbed;
}
