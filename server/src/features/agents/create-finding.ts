import type { Finding, Severity } from '@paraph/api-schema';

/** A finding that quotes no file. */
export function createFinding(severity: Severity, title: string, note: string): Finding {
  return { severity, title, note, clause: '', pageNumber: null, policyPassage: null };
}
