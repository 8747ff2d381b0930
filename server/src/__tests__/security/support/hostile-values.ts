import type { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const NESTING_DEPTH = 1000;

/** Tried in every field, whatever its type. `undefined` omits the field. */
const WRONG_TYPES = [
  undefined,
  null,
  true,
  -1.5,
  '\0\uD800',
  { toString: 1, length: 1e9 },
  JSON.parse('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
];

const DATES = ['0000-01-01', '1900-01-01', '2027-02-30', '9999-12-31'];
const TIMES = ['0000-01-01T00:00:00Z', `9999-12-31T23:59:59.${'9'.repeat(200)}Z`];
const INTEGERS = [0, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER, 1e308];

/** Extreme values in the shape of each list's sort key. */
const CURSORS = [
  UNKNOWN_ID,
  ['\0\uD800', UNKNOWN_ID],
  ...INTEGERS.slice(1, 4).flatMap((integer) => [
    integer,
    [integer, 0],
    [integer, integer],
    ['2027-01-01T00:00:00Z', integer],
  ]),
  ...TIMES.flatMap((time) => [
    [time, UNKNOWN_ID],
    [time, 1],
    [time, UNKNOWN_ID, UNKNOWN_ID],
    [true, time, UNKNOWN_ID],
    ['9999-12-31', time, UNKNOWN_ID],
  ]),
].map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Returns the values to try in the field `fieldName`, which normally holds `validValue`. */
export function listHostileValues(schema: JsonSchema, fieldName: string, validValue: unknown): unknown[] {
  return [...WRONG_TYPES, ...(fieldName === 'cursor' ? CURSORS : listExtremeValues(schema, validValue))];
}

function listExtremeValues(schema: JsonSchema, validValue: unknown): unknown[] {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return alternatives.flatMap((alternative) => listExtremeValues(alternative, validValue));
  if (schema.enum) return ['__proto__', schema.enum.at(-1)];
  if (schema.format === 'uuid') return [UNKNOWN_ID];
  if (schema.format === 'date') return DATES;

  switch (schema.type) {
    case 'string':
      return listExtremeTexts(typeof validValue === 'string' ? validValue : 'text', schema.maxLength ?? 5000);
    case 'integer':
    case 'number':
      return [...new Set([...INTEGERS, schema.minimum ?? 0, schema.maximum ?? 0])];
    case 'array': {
      const item: unknown = Array.isArray(validValue) ? validValue[0] : UNKNOWN_ID;
      return [0, 2, (schema.maxItems ?? 100) + 1].map((length) => Array.from({ length }, () => item));
    }
    default:
      return [];
  }
}

function listExtremeTexts(validText: string, maxLength: number): string[] {
  return [
    ' ',
    `${validText}\0`,
    `${validText}\uD800`,
    `'"\\%_ & | !(:* <-> $1\r\n\u202E`,
    'a'.repeat(maxLength),
    'a'.repeat(maxLength + 1),
  ];
}
