import { extractLeadingName, OWN_MANAGER_NAME } from './person-name';
import { composeReplyText } from './reply-text';
import { parseResultPosition } from './result-position';
import { WORD } from '../fragments/grammar';
import { MAIL, RESULT_REFERENCE } from '../fragments/records';
import { ADDRESS_VERB, COMMAND_START, COMPOSE_VERB, MESSAGE } from '../intents/draft-reply';
import type { RequestOf } from '../request';
import { buildAlternation, compilePattern } from '../text/pattern';
import { type Extraction, formatSlotText, hasMatch, matchTokens, removeMatch, type Token } from '../text/tokens';

const MODIFIER = buildAlternation(
  'a|an|the|this|his|her|their|new|quick|short|brief|polite|last|latest|most recent|chat',
);
const MESSAGE_PHRASE = `(${MODIFIER} )*(${MESSAGE}|note|line)`;
const VIA_CHANNEL = `(by|via|in|on|over) (the )?(${MAIL}|chat)`;

const COMMAND = compilePattern(
  `${COMMAND_START}(${COMPOSE_VERB}( me)?( ${MESSAGE_PHRASE})?|${ADDRESS_VERB}|let|new ${MESSAGE})( ${VIA_CHANNEL})?( to| for)?( ${MESSAGE_PHRASE} (from|of))?`,
);
const TEXT_BEFORE_RECIPIENT = compilePattern(`^say (?<text>.+) to (?<recipient>${WORD}( ${WORD})?)$`);
const REFERENCE = compilePattern(`^(?<reference>${RESULT_REFERENCE}|him|her|them)`);
const REFERENCE_INTRODUCTION = compilePattern('(to|tell|ask|let|email|message|answer)$');
const BARE_REPLY = compilePattern('(reply|respond|response|back)$');
const GROUP_NAME = compilePattern(`^(the|my|our) (?<name>${WORD}( ${WORD})??) (team|group|chat|channel)`);
const ROLE_NAME = compilePattern(`^(the|my|our) (?<name>${WORD})`);
const CHANNEL_PHRASE = compilePattern(`^(((?!the )${MESSAGE_PHRASE}|know|back)( ${VIA_CHANNEL})?|${VIA_CHANNEL})`);
const MAIL_CHANNEL = compilePattern(`${MAIL}|${WORD}@${WORD}`);
const CHAT_CHANNEL = compilePattern('chat|dm|ping|text|group|channel|^message');

function extractRecipientName(tokens: Token[]): Extraction<string> {
  if (hasMatch(tokens, CHANNEL_PHRASE)) return { value: null, remainder: tokens };
  const leadingName = extractLeadingName(tokens);
  const roleMatch = matchTokens(tokens, ROLE_NAME);
  if (!roleMatch || leadingName.value === OWN_MANAGER_NAME) return leadingName;
  const match = matchTokens(tokens, GROUP_NAME) ?? roleMatch;
  return { value: formatSlotText(match.groups.name ?? []), remainder: match.after };
}

function parseChannel(instruction: Token[]): RequestOf<'draft_reply'>['channel'] {
  if (hasMatch(instruction, MAIL_CHANNEL)) return 'mail';
  return hasMatch(instruction, CHAT_CHANNEL) ? 'chat' : null;
}

/** The request has four parts: "send | Mira | an e-mail | saying we agree". */
export function parseReplyRequest(tokens: Token[]): RequestOf<'draft_reply'> {
  const { text, recipient } = matchTokens(tokens, TEXT_BEFORE_RECIPIENT)?.groups ?? {};
  const afterCommand = recipient ?? matchTokens(tokens, COMMAND)?.after ?? [];
  const command = tokens.slice(0, tokens.length - afterCommand.length);

  const reference = hasMatch(command, REFERENCE_INTRODUCTION) ? matchTokens(afterCommand, REFERENCE) : null;
  const isRecipientOmitted = reference !== null || hasMatch(command, BARE_REPLY);
  const recipientName = isRecipientOmitted
    ? { value: null, remainder: reference?.after ?? afterCommand }
    : extractRecipientName(afterCommand);

  const dictation = text ?? removeMatch(recipientName.remainder, CHANNEL_PHRASE);
  const instruction = tokens.filter((token) => !dictation.includes(token));
  return {
    intent: 'draft_reply',
    recipientName: recipientName.value,
    channel: parseChannel(instruction),
    text: composeReplyText(instruction, dictation),
    resultPosition: reference && parseResultPosition(reference.groups.reference ?? []),
  };
}
