const STACK_FRAME = /^\s*at .*:\d+:\d+\)?$/;

/** Keeps only an error's class and call stack, since its message and fields can quote the user's data. */
export function scrubError(error: unknown): Error {
  const isError = error instanceof Error;
  const scrubbed = new Error(isError ? error.constructor.name : typeof error);
  const stack = isError ? (error.stack ?? '').replace(error.message, '') : '';
  scrubbed.stack = [String(scrubbed), ...stack.split('\n').filter((line) => STACK_FRAME.test(line))].join(
    '\n',
  );
  return scrubbed;
}
