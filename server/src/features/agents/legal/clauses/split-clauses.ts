import { parseSegment, type SegmentParts } from './headings';
import { joinPages } from './page-text';
import { splitSegments } from './segments';

export interface Sentence {
  /** Verbatim, with its white space collapsed. */
  text: string;
  /** The page on which the sentence starts. Starts at 1. */
  pageNumber: number;
}

export interface Clause {
  /** The section number and the nearest heading, such as "11.2 Liability". */
  title: string | null;
  /** The headings of the clause and of the sections that contain it, outermost first. */
  headings: string[];
  sentences: Sentence[];
}

type Section = Omit<SegmentParts, 'body'>;

/** Each section number or heading starts a clause. */
export function splitClauses(pages: string[]): Clause[] {
  const { text, pageOffsets } = joinPages(pages);
  let outline: Section[] = [];
  let clause = createClause(outline);
  const clauses = [clause];
  for (const segment of splitSegments(text)) {
    const { body, ...section } = parseSegment(segment.text);
    if (section.sectionNumber || section.heading) {
      outline = addSection(outline, section, clause.sentences.length === 0);
      clause = createClause(outline);
      clauses.push(clause);
    }
    if (body) {
      const pageNumber = pageOffsets.findLastIndex((pageOffset) => pageOffset <= segment.offset) + 1;
      clause.sentences.push({ text: body, pageNumber });
    }
  }
  return clauses.filter(({ sentences }) => sentences.length > 0);
}

function addSection(outline: Section[], section: Section, followsHeading: boolean): Section[] {
  const parents = outline.filter((parent) => containsSection(parent, section));
  const previous = outline.at(-1);
  // "Liability" directly above "11.1" is the heading of section 11.
  if (followsHeading && previous?.sectionNumber === null && section.sectionNumber && !section.heading) {
    parents.push({ heading: previous.heading, sectionNumber: section.sectionNumber.replace(/\.0?1$/, '') });
  }
  return [...parents, section];
}

function containsSection(parent: Section, child: Section): boolean {
  if (!parent.sectionNumber) return false;
  if (!child.sectionNumber) return true;
  if (isRomanNumeral(parent.sectionNumber)) return !isRomanNumeral(child.sectionNumber);
  return child.sectionNumber.startsWith(`${parent.sectionNumber.replace(/\.0$/, '')}.`);
}

function isRomanNumeral(sectionNumber: string): boolean {
  return /^[IVX]/.test(sectionNumber);
}

function createClause(outline: Section[]): Clause {
  const headings = outline.flatMap(({ heading }) => heading ?? []);
  const sectionNumbers = outline.flatMap(({ sectionNumber }) => sectionNumber ?? []);
  const title = [sectionNumbers.at(-1), headings.at(-1)].filter(Boolean).join(' ');
  return { title: title || null, headings, sentences: [] };
}
