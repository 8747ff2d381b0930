import type { Member } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import { tokenizeText } from '#infrastructure/full-text/tokenizer';

import type { AgentContext } from './agent-context';
import { foldWords } from './fold-words';

export type Colleague = Pick<Member, 'id' | 'displayName' | 'email'>;

/** The active staff other than the requester. */
export function listColleagues({ database, member }: AgentContext): Promise<Colleague[]> {
  return database.queryRows(sql`
    SELECT members.id, display_name, email FROM members JOIN users ON users.id = user_id
    WHERE workspace_id = ${member.workspaceId} AND status = 'active' AND role <> 'partner' AND members.id <> ${member.id}`);
}

/** The colleague whose whole name comes first in `text`, in any letter case and with or without accents. */
export function findByFullName(colleagues: Colleague[], text: string): Colleague | undefined {
  const foldedText = foldWords(text);
  const matches = colleagues
    .map((colleague) => ({ colleague, index: foldedText.indexOf(foldWords(colleague.displayName)) }))
    .filter(({ index }) => index !== -1);
  return matches.sort((first, second) => first.index - second.index)[0]?.colleague;
}

/** For a chat message: also accepts a capitalized first name, if it identifies one colleague. */
export function findByName(colleagues: Colleague[], text: string): Colleague | undefined {
  const capitalizedLexemes = new Set(
    tokenizeText(text).flatMap(({ lexeme, sourceText }) => (/^\p{Lu}/u.test(sourceText) ? lexeme : [])),
  );
  const matches = colleagues.filter(({ displayName }) =>
    capitalizedLexemes.has(tokenizeText(displayName)[0]?.lexeme ?? ''),
  );
  return findByFullName(colleagues, text) ?? (matches.length === 1 ? matches[0] : undefined);
}
