import { readFileSync } from 'node:fs';

import Handlebars from 'handlebars';

import { resolvePackagePath } from './package-files';

function readTemplate(templateName: string): string {
  return readFileSync(resolvePackagePath(`templates/${templateName}.hbs`), 'utf8');
}

Handlebars.registerPartial('page', readTemplate('page'));

/** Compiles `templates/<templateName>.hbs`. Handlebars escapes every `{{value}}`, so users' text stays text. */
export function compileTemplate<TData>(templateName: string): (data: TData) => string {
  return Handlebars.compile<TData>(readTemplate(templateName));
}
