import { MAX_DISPLAY_NAME_LENGTH } from '@paraph/api-schema';

/** The name shown until the person confirms their own: `mira.kovac+work@example.com` gives "Mira Kovac". */
export function deriveDisplayName(email: string): string {
  const nameParts = email
    .replace(/[+@].*/, '')
    .split(/[._-]+/)
    .filter(Boolean);
  const displayName = nameParts.map((part) => part.charAt(0).toUpperCase() + part.slice(1)).join(' ');
  return (displayName || email).slice(0, MAX_DISPLAY_NAME_LENGTH);
}
