import type { Cell } from './cells';
import { findLabelledAmounts, type LabelledAmount } from './labelled-amounts';
import { findAmounts } from './parse-amounts';
import { readCurrency } from './read-currency';
import { type Invoice, type InvoiceAmounts, MAX_ROUNDING_MINOR_UNITS } from '../invoice';
import { AMOUNT_DUE_LABELS, TOTAL_LABELS } from '../labels/total';

/** Bounds the search for amounts that add up. */
const MAX_CANDIDATES = 40;

const AMOUNT_DUE_RANK = TOTAL_LABELS.indexOf(AMOUNT_DUE_LABELS);

type Breakdown = Pick<InvoiceAmounts, 'net' | 'tax'>;

interface Candidates {
  nets: LabelledAmount[];
  taxes: LabelledAmount[];
  totals: LabelledAmount[];
}

export function readAmounts(cells: Cell[]): InvoiceAmounts & Pick<Invoice, 'currency'> {
  const candidates = findCandidates(cells);
  const total = selectTotal(candidates);
  const currency = readCurrency(cells, total?.currency);
  if (!total) return { net: null, tax: null, total: null, amountDue: null, currency };

  const breakdown = findConsistentBreakdown(cells, candidates, total) ?? findStatedBreakdown(cells, candidates, total);
  const amountDue = candidates.totals.findLast(({ label }) => label.rank === AMOUNT_DUE_RANK)?.value ?? null;
  return { ...breakdown, total: total.value, amountDue, currency };
}

/** In "Total incl. VAT" and "Net amount due", only the first label names the amount. */
function findCandidates(cells: Cell[]): Candidates {
  const nets = findLabelledAmounts(cells, 'net').slice(0, MAX_CANDIDATES);
  const taxes = findLabelledAmounts(cells, 'tax').slice(0, MAX_CANDIDATES);
  const totals = findLabelledAmounts(cells, 'total').slice(0, MAX_CANDIDATES);
  const hasFirstLabel = ({ label, value }: LabelledAmount): boolean =>
    ![...nets, ...taxes, ...totals].some(
      (other) =>
        other.label.cell === label.cell && other.value === value && other.label.prefix.length < label.prefix.length,
    );
  return { nets: nets.filter(hasFirstLabel), taxes: taxes.filter(hasFirstLabel), totals: totals.filter(hasFirstLabel) };
}

/** Prefers the best label. Of several amounts with that label, the smaller ones are the totals of sections. */
function selectTotal({ taxes, totals }: Candidates): LabelledAmount | undefined {
  const nonZeroTotals = totals.filter(({ value }) => value !== 0);
  const bestTotal = nonZeroTotals.find(({ label }) => !label.isQualified) ?? nonZeroTotals[0];
  if (!bestTotal) return totals[0];

  const comparableTotals = nonZeroTotals.filter(
    ({ currency }) => !currency || currency === (bestTotal.currency ?? currency),
  );
  const largestTotal = comparableTotals
    .filter(({ label }) => label.rank === bestTotal.label.rank && label.isQualified === bestTotal.label.isQualified)
    .reduce((largest, total) => (Math.abs(total.value) >= Math.abs(largest.value) ? total : largest));
  // "Total" is the net amount when the tax follows it.
  const grossValues = listTaxValues(taxes).flatMap((tax) => (tax === 0 ? [] : largestTotal.value + tax));
  return (
    comparableTotals.find(({ value }) => grossValues.some((gross) => areAmountsEqual(gross, value))) ?? largestTotal
  );
}

/** The tax is one of the stated amounts, or the sum of one line for each rate. */
function listTaxValues(taxes: LabelledAmount[]): number[] {
  const ranks = [...new Set(taxes.map(({ label }) => label.rank))];
  const sums = ranks.map((rank) => sumAmounts(taxes.filter(({ label }) => label.rank === rank)));
  return [...sums, ...taxes.map(({ value }) => value)];
}

function findConsistentBreakdown(
  cells: Cell[],
  { nets, taxes }: Candidates,
  total: LabelledAmount,
): Breakdown | undefined {
  const taxValues = listTaxValues(taxes);
  const hasTax = taxValues.some((value) => value !== 0);
  const unlabelledNets = nets.length === 0 && hasTax ? cells.flatMap(({ text }) => findAmounts(text)) : [];
  for (const { value: net } of [...nets, ...unlabelledNets]) {
    const tax = taxValues.find((value) => (value !== 0 || !hasTax) && areAmountsEqual(net + value, total.value));
    if (tax !== undefined) return { net, tax };
  }
  return undefined;
}

/**
 * Amounts that do not add up are reported only when nothing explains the difference. A line between the net amount and
 * the total may be a discount or a fee, and a subtotal that equals the total includes the tax.
 */
function findStatedBreakdown(cells: Cell[], { nets, taxes }: Candidates, total: LabelledAmount): Breakdown {
  const precedingCells = cells.slice(0, cells.indexOf(total.label.cell));
  const netIndex = precedingCells.findLastIndex((cell) => nets.some(({ label }) => label.cell === cell));
  const net = nets.find(({ label }) => label.cell === cells[netIndex]);
  const onlyTax = taxes.length === 1 ? sumAmounts(taxes) : null;
  if (!net || (onlyTax && areAmountsEqual(net.value, total.value))) return { net: null, tax: onlyTax };

  const summaryCells = precedingCells.slice(netIndex);
  const summaryTaxes = taxes.filter(({ label }) => summaryCells.includes(label.cell));
  const [tax = null] = listTaxValues(summaryTaxes);
  const hasOtherAmount = summaryCells
    .flatMap(({ text }) => findAmounts(text))
    .some(({ value }) => value !== 0 && ![net, ...summaryTaxes].some((amount) => amount.value === value));
  const includesTax = Boolean(tax) && areAmountsEqual(net.value, total.value);
  return { net: hasOtherAmount || includesTax ? null : net.value, tax };
}

function sumAmounts(amounts: LabelledAmount[]): number {
  return amounts.reduce((sum, { value }) => sum + Math.round(value * 100), 0) / 100;
}

function areAmountsEqual(first: number, second: number): boolean {
  return Math.round(Math.abs(first - second) * 100) <= MAX_ROUNDING_MINOR_UNITS;
}
