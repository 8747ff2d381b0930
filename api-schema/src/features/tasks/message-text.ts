import { removeUnstorableCharacters } from '../../core/fields';
import type { Message } from '../chat';

/** The text of a message, or what it holds when it has none. */
export function summarizeMessage(message: Pick<Message, 'text' | 'attachments' | 'voiceDurationSec'>): string {
  if (message.text) return message.text;
  return message.voiceDurationSec ? 'Voice message' : message.attachments.map(({ fileName }) => fileName).join(', ');
}

/** Cuts `text` to `maxLength` characters including the ellipsis, and never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${removeUnstorableCharacters(text.slice(0, maxLength - 1)).trimEnd()}…`;
}
