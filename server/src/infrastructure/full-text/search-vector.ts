import { extractLexemes } from './tokenizer';

/** PostgreSQL rejects a tsvector whose lexemes total 1 MiB. */
const MAX_VECTOR_BYTES = 1_000_000;

/** Returns the value for a `tsvector` column. Lexemes beyond MAX_VECTOR_BYTES are left out. */
export function buildSearchVector(text: string): string {
  const quotedLexemes: string[] = [];
  let sizeBytes = 0;
  for (const lexeme of extractLexemes(text)) {
    sizeBytes += Buffer.byteLength(lexeme);
    if (sizeBytes > MAX_VECTOR_BYTES) break;
    quotedLexemes.push(`'${lexeme}'`);
  }
  return quotedLexemes.join(' ');
}
