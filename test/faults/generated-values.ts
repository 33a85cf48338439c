import fc, { type Arbitrary } from 'fast-check';
import * as z from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

const ODD_TEXT = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  "'; --",
  '$1',
  ':after',
  '%',
  '\\u0000',
  '__proto__',
  'x'.repeat(2001),
];
const ODD_NUMBERS = [-1, 0, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308, '1', '9'.repeat(30)];
const ODD_DATES = [
  '2027-02-30',
  '0000-01-01',
  '9999-12-31',
  '2027-01-01T24:00:00Z',
  '2027-01-01T00:00:00+23:59',
  'infinity',
];
const WRONG_TYPES = [
  null,
  true,
  [],
  [[null]],
  {},
  { length: 1e9 },
  { toString: 1 },
  JSON.parse('{"__proto__": {"id": 1}}'),
];
const oddity = fc.constantFrom<unknown>(...ODD_TEXT, ...ODD_NUMBERS, ...ODD_DATES, ...WRONG_TYPES);

const WORDS = [
  'milk',
  'Leeks',
  'œufs',
  'water',
  'salt',
  'bin bags',
  '🥜',
  'constructor',
  '(',
  '...',
  'local',
];

/** By a field's format, or else by its name. */
const TEXT_BY_FORMAT: Record<string, Arbitrary<string>> = {
  date: fc.constantFrom('2000-01-01', '2028-02-29', '2199-12-31', new Date().toISOString().slice(0, 10)),
  'date-time': fc.constantFrom(
    '2000-01-01T00:00:00+14:00',
    '2027-04-06T12:00:00.123456789Z',
    '2199-12-31T23:59:59-12:00',
  ),
  timeZone: fc.constantFrom('UTC', 'america/martinique', 'Pacific/Pago_Pago', 'Mars/Olympus'),
  code: fc.constantFrom('000000', '123 456'),
  email: fc.nat().map((number) => `cook${number}@example.test`),
};

/** Mostly what the schema allows, its extremes included. Now and then, any part of it is something else. */
export function valuesFor(rule: z.ZodType, ids: readonly string[]): Arbitrary<unknown> {
  const mostly = (schema: unknown): Arbitrary<unknown> =>
    fc.oneof({ arbitrary: allowedBy(schema as Schema), weight: 12 }, oddity);

  function allowedBy(schema: Schema): Arbitrary<unknown> {
    const { minimum: min = Number.MIN_VALUE, maximum: max = 1e6, format = '' } = schema;
    if (schema.$ref) return allowedBy(whole.$defs![schema.$ref.split('/').at(-1)!]!);
    if (schema.anyOf) return fc.oneof(...schema.anyOf.map(allowedBy));
    if (schema.enum || schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));
    switch (schema.type) {
      case 'object': {
        const fields = Object.entries(schema.properties ?? {}).map(
          ([name, field]) => [name, mostly({ format: name, ...(field as Schema) })] as const,
        );
        return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
      }
      case 'array':
        return fc.array(mostly(schema.items), { minLength: schema.minItems, maxLength: 2 });
      case 'string':
        if (format === 'uuid') return fc.oneof(fc.constantFrom(...ids), fc.uuid());
        return (
          TEXT_BY_FORMAT[format] ??
          fc.oneof(fc.constantFrom(...WORDS), fc.string({ unit: 'grapheme', minLength: 1 }))
        );
      case 'integer':
        return fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max }));
      case 'number':
        return fc.oneof(fc.constantFrom(min, max), fc.double({ min, max, noNaN: true }));
      case 'boolean':
        return fc.boolean();
      default:
        return fc.constant(null);
    }
  }
  const whole = z.toJSONSchema(rule, { io: 'input' });
  return mostly(whole);
}

/** What can stand in a path or a query. */
export const oddText = fc.constantFrom(
  ...[...ODD_TEXT, ...ODD_NUMBERS, ...ODD_DATES].map((value) => Buffer.from(String(value)).toString()),
);
