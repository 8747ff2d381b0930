/** Shown beside the consent box, and stored with each signature. */
export const SIGNING_CONSENT_TEXT = 'I agree to sign electronically and to be bound by this document.';

export const SIGNATURE_CLAIM = 'Electronic signature with an audit trail and a tamper-evident seal';

export const SIGNING_TERMS = [
  {
    heading: 'What you sign',
    text: 'Your signature applies to this version of the file only. If the file changes, you are asked again.',
  },
  {
    heading: 'What is recorded',
    text: 'Your signature, name, e-mail address and country, the time, and your IP address and device. Every party sees them on the signature certificate.',
  },
  {
    heading: 'Your copy',
    text: 'When everyone has signed, you get the sealed PDF by e-mail. Any PDF reader opens it.',
  },
  {
    heading: 'Your choice',
    text: 'You do not have to sign electronically. To sign on paper, decline and tell the sender.',
  },
];

/** Shortens a SHA-256 for display, as in `9F2C 41AB … 7E03`. */
export function formatFingerprint(sha256: string): string {
  return `${sha256.slice(0, 4)} ${sha256.slice(4, 8)} … ${sha256.slice(-4)}`.toUpperCase();
}
