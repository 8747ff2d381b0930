import type { Sql } from 'sql-template-tag';

export interface Statement extends Pick<Sql, 'text' | 'values'> {
  name?: string;
}

const namesByText = new Map<string, string>();

/**
 * Makes each connection parse `statement` once and reuse its plan, which costs more than the execution of a short query.
 * For a frequent statement that has few variants of its text, and whose best plan does not depend on its values.
 */
export function prepareStatement({ text, values }: Sql): Statement {
  let name = namesByText.get(text);
  if (!name) {
    name = `paraph_${namesByText.size}`;
    namesByText.set(text, name);
  }
  return { name, text, values };
}
