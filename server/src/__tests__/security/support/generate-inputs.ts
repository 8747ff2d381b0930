import { z } from 'zod';

import { type JsonSchema, listHostileValues } from './hostile-values';

export interface GeneratedInput {
  /** The path of the one field that differs from the valid input, and its value. */
  description: string;
  value: unknown;
}

/** Returns copies of `validInput`, each with one field of `inputSchema`, at any depth, replaced. */
export function generateInputs(inputSchema: z.ZodType, validInput: object): GeneratedInput[] {
  return replaceChildren(z.toJSONSchema(inputSchema, { io: 'input', unrepresentable: 'any' }), validInput);
}

function replaceChildren(schema: JsonSchema, parent: unknown): GeneratedInput[] {
  if (typeof parent !== 'object' || parent === null) return [];
  return listChildSchemas(schema).flatMap(([key, childSchema]) => {
    const child: unknown = Reflect.get(parent, key);
    const replacements = [
      ...listHostileValues(childSchema, key, child).map((value) => ({
        value,
        description: ` = ${JSON.stringify(value)?.slice(0, 60)}`,
      })),
      ...replaceChildren(childSchema, child),
    ];
    return replacements.map(({ value, description }) => ({
      value: Object.assign(Array.isArray(parent) ? [] : {}, parent, { [key]: value }),
      description: `/${key}${description}`,
    }));
  });
}

/** The first item stands for all items of an array. */
function listChildSchemas(schema: JsonSchema): [key: string, schema: JsonSchema][] {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return [...new Map(alternatives.flatMap(listChildSchemas))];
  const children = schema.properties ?? { 0: schema.prefixItems?.[0] ?? schema.items };
  return Object.entries(children).filter((entry): entry is [string, JsonSchema] => typeof entry[1] === 'object');
}
