import sql, { empty } from 'sql-template-tag';

import { parseSearchQuery } from '#infrastructure/full-text/search-query';
import { extractLexemes } from '#infrastructure/full-text/tokenizer';

import {
  type Answer,
  type AnswerContext,
  MAX_CHOICES,
  type MissingField,
  QUERY_LIMIT,
  type RecordReference,
} from './answer';
import { matchTerms } from './search-terms';
import { joinText } from './wording';
import { OWN_MANAGER_NAME } from '../language/slots/person-name';

export interface NamedRecord extends RecordReference {
  name: string;
}

/** Both are absent when nothing has the name. */
export interface NameResolution {
  record?: RecordReference;
  question?: Answer;
}

/** `staff` owns documents and tasks. `contacts` are those whom the member can write to. */
type MemberScope = 'staff' | 'contacts';

const SELF_PATTERN = /^(i|me|my|mine|myself)$/i;
/** A model returns the name as typed. */
const MANAGER_PATTERN = new RegExp(`^(${OWN_MANAGER_NAME}|my (manager|boss))$`, 'i');
const TEAM_PATTERN = /^(the|my|our) (team|colleagues?)$/i;

function findManager({ database, member }: AnswerContext): Promise<{ id: string; email: string } | undefined> {
  return database.queryOptionalRow(sql`
    SELECT manager.id, users.email
    FROM members JOIN members manager ON manager.id = members.manager_id JOIN users ON users.id = manager.user_id
    WHERE members.id = ${member.id}`);
}

async function findMembers(context: AnswerContext, name: string, scope: MemberScope): Promise<NamedRecord[]> {
  const { database, member } = context;
  if (SELF_PATTERN.test(name)) return scope === 'staff' ? [{ type: 'member', id: member.id, name }] : [];
  if (MANAGER_PATTERN.test(name)) {
    const manager = await findManager(context);
    return manager ? [{ type: 'member', id: manager.id, name }] : [];
  }
  const query = parseSearchQuery(name);
  if (!query) return [];
  const email = name.toLowerCase();
  return database.queryRows(sql`
    SELECT 'member' AS type, members.id, CASE WHEN email = ${email} THEN email ELSE display_name END AS name
    FROM visible_members JOIN members ON members.id = member_id JOIN users ON users.id = user_id
    WHERE viewer_id = ${member.id} AND status = 'active'
      AND ${/.@/.test(name) ? sql`email = ${email}` : sql`members.search_vector @@ ${query.tsquery}`}
      ${scope === 'staff' ? sql`AND role <> 'partner'` : empty}
      ${scope === 'contacts' ? sql`AND members.id <> ${member.id}` : empty}
    ORDER BY display_name, members.id
    LIMIT ${QUERY_LIMIT}`);
}

/** The people and the member's groups that match `name`. A person of that name excludes groups named after them. */
export async function findChatTargets(context: AnswerContext, name: string): Promise<NamedRecord[]> {
  const members = await findMembers(context, name, 'contacts');
  if (members.some((candidate) => hasWholeWords(candidate.name, name))) return members;
  const groups = await context.database.queryRows<NamedRecord>(sql`
    SELECT 'conversation' AS type, id, title AS name
    FROM conversations JOIN conversation_members ON conversation_id = id
    WHERE member_id = ${context.member.id} AND is_listed AND ${matchTerms(sql`search_vector`, name)}
    ORDER BY title, id
    LIMIT ${QUERY_LIMIT}`);
  return [...groups, ...members];
}

/** Selects a candidate only when it alone has every word of `name`. "Dan" for "Dana" is confirmed first. */
export function resolveName(
  { choice }: AnswerContext,
  name: string,
  candidates: NamedRecord[],
  missingField: MissingField,
): NameResolution {
  if (choice) return { record: choice };
  if (candidates.length === 0) return {};

  const wholeWordMatches = candidates.filter((candidate) => hasWholeWords(candidate.name, name));
  const matches = (wholeWordMatches.length > 0 ? wholeWordMatches : candidates).map(({ type, id }) => ({ type, id }));
  if (wholeWordMatches.length === 1) return { record: matches[0] };

  const text = joinText(
    matches.length === 1 ? `Is this what you mean by “${name}”?` : `Which “${name}” do you mean?`,
    matches.length > MAX_CHOICES && 'If it’s none of these, type the full name.',
  );
  return { question: { text, missingField, choices: matches.slice(0, MAX_CHOICES) } };
}

export async function resolveColleague(
  context: AnswerContext,
  name: string | null,
  missingField: MissingField,
): Promise<NameResolution> {
  return name ? resolveName(context, name, await findMembers(context, name, 'staff'), missingField) : {};
}

/** Returns the text by which to find `name` among senders and attendees, or a question if it identifies nobody. */
export async function resolveContact(
  context: AnswerContext,
  name: string | null,
): Promise<{ contactText: string | null; question?: Answer }> {
  const askForName = (text: string) => ({ contactText: null, question: { text, missingField: 'personName' } as const });
  if (name && TEAM_PATTERN.test(name)) return askForName('I can look for one person at a time. Who do you mean?');
  if (!name || !MANAGER_PATTERN.test(name)) return { contactText: name };
  const manager = await findManager(context);
  return manager ? { contactText: manager.email } : askForName('No manager is set for you. Who do you mean?');
}

function hasWholeWords(text: string, name: string): boolean {
  const lexemes = extractLexemes(text);
  return extractLexemes(name).every((word) => lexemes.includes(word));
}
