import { Parser } from 'htmlparser2';

/** Names the elements of one XML vocabulary, without their namespace prefix. */
export interface XmlTextRules {
  /** Character data counts only inside these elements. */
  textElements: string[];
  /** Nothing inside these elements counts. */
  ignoredElements: string[];
  /** The text that follows each closing tag. */
  separators: Map<string, string>;
}

export function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

export function extractXmlText(xml: string, { textElements, ignoredElements, separators }: XmlTextRules): string {
  const openElements: string[] = [];
  let text = '';
  const isInside = (names: string[]): boolean => openElements.some((name) => names.includes(name));

  const parser = new Parser(
    {
      onopentagname: (name) => openElements.push(getLocalName(name)),
      ontext(data) {
        if (isInside(textElements) && !isInside(ignoredElements)) text += data;
      },
      onclosetag(name) {
        if (!isInside(ignoredElements)) text += separators.get(getLocalName(name)) ?? '';
        openElements.pop();
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);
  return text;
}
