import { mailEndpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';
import { defineJobHandler } from '#infrastructure/jobs/job';

import { connectMailbox, disconnectMailbox } from './connect-mailbox';
import { getMailItem } from './get-mail-item';
import { listMailItems } from './mail-queries';
import { getMailbox } from './mailbox-queries';
import { markMailItem } from './mark-mail-item';
import { saveSentReply, saveSentReplyJob } from './replies/save-sent-reply';
import { sendMailReply } from './replies/send-reply';
import { scheduleMailboxSyncs, scheduleMailboxSyncsJob, syncMailboxJob } from './sync/sync-jobs';
import { refreshMailbox, syncMailbox } from './sync/sync-mailbox';

export const mailFeature: Feature = {
  routes: [
    defineRoute(mailEndpoints.getMailbox, getMailbox),
    defineRoute(mailEndpoints.connectMailbox, connectMailbox),
    defineRoute(mailEndpoints.refreshMailbox, refreshMailbox),
    defineRoute(mailEndpoints.disconnectMailbox, disconnectMailbox),
    defineRoute(mailEndpoints.listMailItems, listMailItems),
    defineRoute(mailEndpoints.getMailItem, getMailItem),
    defineRoute(mailEndpoints.markMailItem, markMailItem),
    defineRoute(mailEndpoints.sendMailReply, sendMailReply),
  ],
  jobHandlers: [
    defineJobHandler(syncMailboxJob, syncMailbox),
    defineJobHandler(scheduleMailboxSyncsJob, scheduleMailboxSyncs),
    defineJobHandler(saveSentReplyJob, saveSentReply),
  ],
};
