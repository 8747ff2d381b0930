import { describe, expect, it } from 'vitest';

import { parseIntents, parseMessage } from './parse-message';
import { INTENT_DEFINITIONS } from '../intents';
import { assistantRequestSchema } from '../request';

describe.each(INTENT_DEFINITIONS)('$intent', ({ intent, examples }) => {
  it.each(examples)('recognizes "%s"', (example) => {
    expect(parseIntents(example)).toEqual([intent]);
  });

  it('produces requests that satisfy assistantRequestSchema', () => {
    const requests = examples.flatMap((example) => parseMessage(example));

    expect(assistantRequestSchema.array().parse(requests)).toEqual(requests);
  });
});

describe('a message that starts with "mail"', () => {
  it.each([
    'Mail over the weekend',
    'email over the last three days',
    'mail during the holidays',
    'mail this morning',
    'e-mail last week',
    'mail last Friday',
    'mail on Monday',
    'mail before 5 January',
    'email regarding the lease',
  ])('lists mail for "%s"', (message) => {
    expect(parseIntents(message)).toEqual(['list_mail']);
  });

  it.each(['mail Jonas over the weekend', 'email this to Jonas', 'email the weekend team'])(
    'drafts a reply for "%s"',
    (message) => {
      expect(parseIntents(message)).toEqual(['draft_reply']);
    },
  );
});

describe('unsupported topics', () => {
  it.each([
    ['hi there', 'greeting'],
    ['Thanks so much!', 'thanks'],
    ['what can you do', 'help'],
    ['can you help me', 'help'],
    ['please approve the first one', 'decision'],
    ['will it rain today', 'other'],
    ['???', 'other'],
    ['', 'other'],
  ])('reads "%s" as %s', (message, topic) => {
    expect(parseMessage(message)).toEqual([{ intent: 'unsupported', topic }]);
  });
});

describe('spelling', () => {
  it('corrects swapped letters in a keyword', () => {
    expect(parseMessage('Halden invocie')).toMatchObject([{ documentKind: 'invoice' }]);
  });

  it('does not correct a dictionary word', () => {
    expect(parseMessage('find the contact sheet')).toMatchObject([{ documentKind: null }]);
  });

  it('does not correct a lower-case name', () => {
    expect(parseMessage('mail from lisa')).toMatchObject([{ personName: 'lisa' }]);
  });

  it('reads a contraction with a curly apostrophe', () => {
    expect(parseIntents('what’s new')).toEqual(['summarize_day']);
  });
});
