import { getMailbox } from '#features/mail/mailbox-queries';

import type { RequestOf } from '../../language/request';
import { type Answer, type AnswerContext, createReferences } from '../answer';
import { describeDateRange } from '../dates';
import { resolveContact } from '../names';
import { searchMail } from '../queries/mail';
import { buildSentence, describeTruncation, joinText, spellCount } from '../wording';

export async function answerListMail(context: AnswerContext, request: RequestOf<'list_mail'>): Promise<Answer> {
  const { searchText, personName, dateRange, isUnreadOnly } = request;
  const { mailbox } = await getMailbox(context);
  if (!mailbox) return { text: 'Connect a mailbox, and I can look through your mail.', missingConnection: 'mailbox' };

  const { contactText, question } = await resolveContact(context, personName);
  if (question) return question;

  const mailItems = await searchMail(context, { ...request, personName: contactText });
  const summary = buildSentence(
    `You have ${spellCount(mailItems.length, isUnreadOnly ? 'unread e-mail' : 'e-mail')}`,
    personName && `from ${personName}`,
    searchText && `matching “${searchText}”`,
    dateRange && `that arrived ${describeDateRange(dateRange, context.today)}`,
  );
  const warning = mailbox.status !== 'ready' && 'Your mailbox isn’t up to date, so some mail may be missing.';
  return {
    text: joinText(summary, describeTruncation(mailItems.length), warning),
    results: createReferences('mail', mailItems),
  };
}
