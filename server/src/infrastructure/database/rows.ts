import type { FieldDef } from 'pg';

type Row = Record<string, unknown>;

const keysByColumnName = new Map<string, string>();

/** Turns the value arrays of a result into objects with camelCase keys. */
export function createRows(fields: FieldDef[], valueArrays: unknown[][]): Row[] {
  const keys = fields.map(({ name }) => getKey(name));
  // V8 stores an object that gains many keys one by one as a hash table, which is slower to fill and to serialize.
  const emptyRow: Row = Object.fromEntries(keys.map((key) => [key, null]));
  return valueArrays.map((values) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}

function getKey(columnName: string): string {
  let key = keysByColumnName.get(columnName);
  if (key === undefined) {
    key = columnName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
    keysByColumnName.set(columnName, key);
  }
  return key;
}
