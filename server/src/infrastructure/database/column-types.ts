import pg from 'pg';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (value: string) => Date;

/** Parses columns into the API's own types, so that a row can be returned as it is. */
export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(TIMESTAMPTZ, (value) => parseTimestamp(value).toISOString());
columnTypes.setTypeParser(DATE, (value) => value);
columnTypes.setTypeParser(INT8, Number);
