import {
  APPROVAL_EXCEPTION,
  EXCEPTION,
  OBLIGATION,
  OPTIONALITY,
  PERMISSION,
  PROHIBITION,
  PROVISO,
  SCOPE,
} from './wording';
import { removeMatches } from '../values/phrases';
import { findQuantities } from '../values/quantities';

type Modality = 'prohibition' | 'obligation' | 'permission';

/** A part of a passage that has one modality. */
export interface Statement {
  /** Without its scope and exceptions. */
  text: string;
  modality: Modality | undefined;
  /** The text that `modality` comes from, when the statement has none of its own. Otherwise empty. */
  inheritedText: string;
  /** It applies to some contracts only. */
  hasScope: boolean;
  hasException: boolean;
}

const SEPARATOR = /; |(?<=[a-z]{2}\.) (?=[A-Z][a-z])|,? but (?!not limited|no[t ])/;
/** Before "and", or a comma, that is followed by a verb of its own. */
const CONJUNCTION =
  /(?=(?:,| and) (?:(?!and )[\w'-]+ ){0,6}(?:must|shall|should|may|cannot|never|(?:is|are) (?:not|never|prohibited|required|acceptable))\b)/;

export function findModality(text: string): Modality | undefined {
  if (OPTIONALITY.test(text)) return 'permission';
  if (PROHIBITION.test(text)) return 'prohibition';
  if (OBLIGATION.test(text)) return 'obligation';
  return PERMISSION.test(text) ? 'permission' : undefined;
}

/** A statement without a modality takes that of `listIntroduction`, or of an earlier statement that has a colon. */
export function splitStatements(text: string, listIntroduction: string): Statement[] {
  let introduction = listIntroduction;
  return text
    .split(SEPARATOR)
    .flatMap(splitAtConjunctions)
    .map((part) => {
      const statement = createStatement(removeMatches(part, APPROVAL_EXCEPTION), introduction);
      introduction = /^.*:/.exec(part)?.[0] ?? introduction;
      return statement;
    });
}

/** "Exclusivity and non-competes are prohibited" stays whole, because its first part has no modality. */
function splitAtConjunctions(text: string): string[] {
  const parts: string[] = [];
  let currentPart = '';
  for (const piece of text.split(CONJUNCTION)) {
    if (findModality(removeMatches(`${currentPart},`, SCOPE))) {
      parts.push(currentPart);
      currentPart = '';
    }
    currentPart += piece;
  }
  return [...parts, currentPart];
}

function createStatement(part: string, introduction: string): Statement {
  if (hasValueProviso(part)) {
    return { text: part, modality: 'permission', inheritedText: '', hasScope: false, hasException: false };
  }
  const text = removeMatches(removeMatches(part, SCOPE), EXCEPTION).replace(/ +/g, ' ').trim();
  const ownModality = findModality(text);
  // In "Never accept: terms that may renew automatically", the item's "may" permits nothing.
  const inheritedModality =
    ownModality === undefined || ownModality === 'permission' ? findModality(introduction) : undefined;
  return {
    text,
    modality: inheritedModality ?? ownModality,
    inheritedText: inheritedModality ? introduction : '',
    hasScope: SCOPE.test(part) || SCOPE.test(introduction),
    hasException: EXCEPTION.test(part),
  };
}

/** A sentence that starts with its proviso states its value in the main clause. */
function hasValueProviso(text: string): boolean {
  const [firstQuantity] = findQuantities(text);
  return firstQuantity !== undefined && text.slice(0, firstQuantity.start).search(PROVISO) > 0;
}
