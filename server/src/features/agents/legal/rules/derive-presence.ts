import type { Requirement } from './derive-limits';
import type { TopicMention } from './find-topics';
import type { Statement } from './statements';
import { TOPICS } from './topics';
import { ABSENCE, OBLIGATION, PROHIBITION, REJECTION, REQUIREMENT } from './wording';
import { hasContext } from '../values/mention';

/** `verb` governs a name that follows it, and `verdict` a name that precedes it. */
const MODALITY_PHRASES = {
  prohibition: { verb: PROHIBITION, verdict: REJECTION },
  obligation: { verb: OBLIGATION, verdict: REQUIREMENT },
};

/** Whether `statement` requires or prohibits the clause that `topic` names. "A non-compete must be fair" does neither. */
export function derivePresence({ text, modality, inheritedText }: Statement, topic: TopicMention): Requirement[] {
  const { category, nameKind } = topic.value;
  if (!category || nameKind === 'limitName' || !modality || modality === 'permission') return [];
  const { verb, verdict } = MODALITY_PHRASES[modality];
  if (!inheritedText && !verb.test(text.slice(0, topic.end)) && !verdict.test(text.slice(topic.end))) return [];

  const isInverted = (nameKind === 'oppositeName') !== hasContext(text, topic, ABSENCE);
  const isRequired = (modality === 'obligation') !== isInverted;
  if (!isRequired && TOPICS[category].isNeverProhibited) return [];
  return [{ category, condition: { type: isRequired ? 'required' : 'prohibited' } }];
}
