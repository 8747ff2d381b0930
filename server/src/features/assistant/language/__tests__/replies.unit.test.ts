import { describe, expect, it } from 'vitest';

import { parseMessage } from './parse-message';

describe('draft_reply', () => {
  it.each([
    ["Tell Jonas we'll pay on Monday", 'Jonas', null],
    ['Email Mira Okafor that the lease is signed', 'Mira Okafor', 'mail'],
    ['write to ana@halden.example', 'ana@halden.example', 'mail'],
    ['draft a reply to the email from Halden', 'Halden', 'mail'],
    ['message Will: running late', 'Will', 'chat'],
    ['let the Finance team know that we have moved', 'Finance', null],
    ['tell Jonas the email was wrong', 'Jonas', null],
    ['reply saying yes', null, null],
  ])('reads the recipient and channel of "%s"', (message, recipientName, channel) => {
    expect(parseMessage(message)).toMatchObject([{ recipientName, channel }]);
  });

  it.each([
    ["Tell Jonas we'll pay on Monday", "We'll pay on Monday."],
    ['tell Jonas “that works, see you”', 'that works, see you'],
    ["reply to Mira's last email: sounds good, thanks!", 'Sounds good, thanks!'],
    ['tell Jonas to call me', 'Please call me.'],
    ['ask Jonas to check the invoice', 'Could you check the invoice?'],
    ['ask Mira if she has time', 'Could you let me know if you have time?'],
    ['ask Mira when she finishes', 'Could you let me know when you finish?'],
    ['ask Mira when she flies', 'Could you let me know when you fly?'],
    ["ask Mira why she hasn't signed", "Could you let me know why you haven't signed?"],
    ['thank Mira for the slides', 'Thank you for the slides.'],
    ['draft a reply to Jonas', null],
  ])('composes the text of "%s"', (message, text) => {
    expect(parseMessage(message)).toMatchObject([{ text }]);
  });

  it('refers to an item of the previous answer', () => {
    expect(parseMessage('reply to the second one saying we agree')).toMatchObject([{ resultPosition: 2 }]);
  });
});
