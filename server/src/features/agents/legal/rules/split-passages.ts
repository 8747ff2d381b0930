import type { Severity } from '@paraph/api-schema';

import { findTopics } from './find-topics';
import { findSeverityLabel, SEVERITY_LABEL } from './severity';
import { type Block, splitBlocks } from './split-blocks';
import { findModality } from './statements';
import { parseSegment } from '../clauses/headings';
import { splitSegments } from '../clauses/segments';
import { findJurisdictions } from '../values/jurisdictions';
import { findQuantities } from '../values/quantities';

const TABLE_HEADER =
  /^(?:(?:No\.|#|Ref) )?(?:Clause|Topic|Term|Area|Subject|Item|Provision|Issue)s?(?: [a-z]+)?(?: \|)? [A-Z][^.\d]{0,80}$/;
const VERDICT_CELL = /^(?:Required|Mandatory|Prohibited|Not (?:permitted|allowed|acceptable))\.?$/;
const MAX_PRECEDING_LENGTH = 500;
const LIST_ITEM_END = /[,;](?: and| or)?$/;
/** Extracted text has no cell boundaries, so a value cannot be assigned to one of several such columns. */
const POSITION_COLUMN = /fall-?back|acceptable|walk[- ]away|never|escalat|reject/i;

export interface Passage {
  /** A sentence, list item or table row. */
  text: string;
  /** The sentence or heading that introduces a list item, with its colon. Otherwise empty. */
  listIntroduction: string;
  /** The earlier sentences of the same paragraph. */
  precedingText: string;
  pageNumber: number;
  sectionNumber: string | null;
  heading: string | null;
  severityLabel: Severity | undefined;
  /** A row of a table that has columns such as "Preferred", "Fallback" and "Not acceptable". */
  hasPositionColumns: boolean;
}

interface OpenList {
  introduction: string;
  sectionNumber: string | null;
  /** Undefined until the first item. */
  hasMarkers?: boolean;
}

interface OpenTable {
  hasPositionColumns: boolean;
  rowLabel: string;
}

interface ReadingState extends Pick<Passage, 'sectionNumber' | 'heading'> {
  list?: OpenList;
  table?: OpenTable;
}

export function splitPassages(pages: string[]): Passage[] {
  const state: ReadingState = { sectionNumber: null, heading: null };
  return splitBlocks(pages).flatMap((block) => readBlock(state, block));
}

function readBlock(state: ReadingState, block: Block): Passage[] {
  if (state.list && continuesList(state.list, block)) {
    state.list.hasMarkers = block.hasListMarker;
    return [createPassage(state, block, block.text.replace(LIST_ITEM_END, ''))];
  }
  state.list = undefined;
  if (isTableHeader(block.text)) {
    state.table = { hasPositionColumns: POSITION_COLUMN.test(block.text), rowLabel: '' };
    return [];
  }
  const text = block.text.replace(SEVERITY_LABEL, '').trim();
  const isParagraph = text.endsWith(':') || /^\d+\./.test(text);
  if (state.table && !isParagraph) return readTableBlock(state, state.table, block, text);
  state.table = undefined;
  return splitSegments(text).flatMap((segment) => readSegment(state, block, segment.text));
}

/** A first cell that wraps is a block of its own, and labels the next one. */
function readTableBlock(state: ReadingState, table: OpenTable, block: Block, text: string): Passage[] {
  const { rowLabel } = table;
  const { heading, body } = parseSegment(text);
  const isLabel = !rowLabel && heading !== null && !body && !statesRule(heading) && text === block.text;
  table.rowLabel = isLabel ? `${heading}: ` : '';
  if (!isLabel) return [createPassage(state, block, rowLabel + text)];
  if (findModality(heading) === undefined) return [];
  state.table = undefined;
  return readSegment(state, block, text);
}

function readSegment(state: ReadingState, block: Block, segment: string): Passage[] {
  if (VERDICT_CELL.test(segment)) return [createPassage(state, block, `${state.heading}: ${segment}`)];
  const { sectionNumber, heading, body } = parseSegment(segment);
  state.sectionNumber = sectionNumber ?? state.sectionNumber;
  const isMisplaced = !sectionNumber && !block.mayBeHeading && segment === block.text;
  if (heading && !body && !segment.endsWith(':') && (isMisplaced || statesRule(heading))) {
    return [createPassage(state, block, heading)];
  }
  state.heading = heading ?? state.heading;
  if (heading === block.text) state.sectionNumber = null;

  const isIntroduction = body ? body.endsWith(':') : findModality(heading ?? '') !== undefined;
  state.list = isIntroduction ? { introduction: body || `${heading}:`, sectionNumber: state.sectionNumber } : undefined;
  return body && !isIntroduction ? [createPassage(state, block, body)] : [];
}

/** Many PDFs draw bullets as shapes. The items of such a list are consecutive lines. */
function continuesList(list: OpenList, { text, hasListMarker, followsBlankLine }: Block): boolean {
  if (hasListMarker || list.hasMarkers) return hasListMarker;
  const { sectionNumber } = parseSegment(text);
  if (sectionNumber) return list.sectionNumber === null || sectionNumber.startsWith(`${list.sectionNumber}.`);
  return (list.hasMarkers === undefined || !followsBlankLine) && !isTableHeader(text);
}

function isTableHeader(text: string): boolean {
  return TABLE_HEADER.test(text) && findTopics(text).every(({ value }) => value.category === null);
}

/** A short table row or cell has the form of a heading: "Exclusivity Not permitted", "England or Ireland". */
function statesRule(heading: string): boolean {
  const isVerdict = findModality(heading) !== undefined && findTopics(heading).length > 0;
  const namesLaw = findJurisdictions(heading).length > 0 && /\b(?:law|or|only)\b/i.test(heading);
  return isVerdict || namesLaw || findQuantities(heading).length > 0;
}

function createPassage({ list, table, sectionNumber, heading }: ReadingState, block: Block, text: string): Passage {
  return {
    text,
    sectionNumber,
    heading,
    listIntroduction: list?.introduction ?? '',
    precedingText: block.text.slice(0, Math.max(block.text.indexOf(text), 0)).slice(-MAX_PRECEDING_LENGTH),
    pageNumber: block.pageNumber,
    severityLabel: findSeverityLabel(block.text),
    hasPositionColumns: table?.hasPositionColumns ?? false,
  };
}
