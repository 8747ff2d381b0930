const MAX_BADGE_COUNT = 99;

/** `formatCount(2, 'reply', 'replies')` gives "2 replies". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatCappedCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** Joins the parts that are present: "Contract · Version 2". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces spaces with no-break spaces, so that a short `phrase` wraps as one word. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replace(/ /g, '\u00a0');
}

/** Inserts zero-width spaces, so that `address` wraps before "@" or a dot and not inside a word. Not for copyable text. */
export function allowAddressBreaks(address: string): string {
  return address.replace(/[@.]/g, '\u200b$&');
}

/** Separates the list at the end of `text`, whose lines start with "•", from the text before it. */
export function splitBulletList(text: string): { introduction: string; bulletItems: string[] } {
  const [introduction = '', ...bulletItems] = text.split(/\n•\s+/);
  return { introduction, bulletItems };
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}

export function getInitials(name: string): string {
  const nameParts = name.normalize('NFC').match(/[\p{L}\p{N}][^\s]*/gu) ?? [name];
  // Destructuring reads a whole code point, where charAt would split a surrogate pair.
  const initials = nameParts.slice(0, 2).map(([firstCharacter]) => firstCharacter);
  return initials.join('').toUpperCase();
}

/** True when `text` contains every term of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((term) => foldedText.includes(term));
}

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

function foldText(text: string): string {
  const unaccentedText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return Array.from(unaccentedText, (character) => BASE_LETTERS[character] ?? character).join('');
}
