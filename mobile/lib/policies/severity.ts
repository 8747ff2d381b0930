import type { Severity } from '@paraph/api-schema';

import type { Tone } from '@/constants/theme';

export const SEVERITY_BADGES: Record<Severity, { label: string; tone: Tone }> = {
  high: { label: 'High', tone: 'danger' },
  medium: { label: 'Medium', tone: 'warning' },
  low: { label: 'Low', tone: 'info' },
};

/** The highest of `severities` and how often it occurs. Undefined for an empty list. */
export function countHighestSeverity(severities: Severity[]): { severity: Severity; count: number } | undefined {
  const severity = (['high', 'medium', 'low'] as const).find((candidate) => severities.includes(candidate));
  return severity && { severity, count: severities.filter((other) => other === severity).length };
}
