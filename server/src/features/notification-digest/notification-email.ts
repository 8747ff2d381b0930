import { idSchema, NOTIFICATION_EMAIL_DELAY_MINUTES } from '@paraph/api-schema';
import sql from 'sql-template-tag';
import { z } from 'zod';

import {
  convertToNotification,
  NOTIFICATION_COLUMNS,
  type NotificationRow,
} from '#features/notifications/notification-rows';
import { matchEnabledChannel } from '#features/notifications/notification-settings';
import { buildAppLink } from '#infrastructure/app-links';
import type { ServiceContext } from '#infrastructure/context';
import { defineJob, enqueueJob } from '#infrastructure/jobs/job';
import { renderEmail } from '#infrastructure/mailer/email-layout';
import type { Email } from '#infrastructure/mailer/mailer';

const MAX_LISTED_NOTIFICATIONS = 20;

export const queueNotificationEmailsJob = defineJob({
  name: 'queue-notification-emails',
  payloadSchema: z.object({}),
  schedule: '* * * * *',
});

export const notificationEmailJob = defineJob({
  name: 'send-notification-email',
  payloadSchema: z.object({ memberId: idSchema }),
});

interface Recipient {
  email: string;
  workspaceId: string;
  workspaceName: string;
}

/** Enqueues one job per member, so that an address which SMTP rejects delays nobody else. */
export function queueNotificationEmails({ clock, database }: ServiceContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const memberIds = await transaction.queryColumn<string>(sql`
      SELECT DISTINCT recipient_id FROM notifications WHERE email_due_at <= ${clock.getCurrentTime()}`);
    await transaction.executeStatement(sql`
      UPDATE notifications SET email_due_at = NULL, is_email_queued = true
      WHERE recipient_id = ANY (${memberIds}) AND email_due_at IS NOT NULL`);
    for (const memberId of memberIds) await enqueueJob(transaction, notificationEmailJob, { memberId });
  });
}

export async function sendNotificationEmail(
  context: ServiceContext,
  { memberId }: { memberId: string },
): Promise<void> {
  const { database, mailer } = context;
  const recipient = await database.queryOptionalRow<Recipient>(sql`
    SELECT users.email, workspace_id, workspaces.name AS workspace_name
    FROM members JOIN users ON users.id = user_id JOIN workspaces ON workspaces.id = workspace_id
    WHERE members.id = ${memberId} AND status = 'active'`);
  const queuedRows = await database.queryRows<NotificationRow & { isEnabled: boolean }>(sql`
    SELECT ${NOTIFICATION_COLUMNS}, ${matchEnabledChannel('email')} AS is_enabled FROM notifications
    WHERE recipient_id = ${memberId} AND NOT is_read AND is_email_queued
    ORDER BY created_at DESC`);

  const [latestRow, ...earlierRows] = queuedRows.filter((row) => row.isEnabled);
  if (recipient && latestRow) await mailer.sendEmail(renderDigest(context, recipient, [latestRow, ...earlierRows]));
  await database.executeStatement(sql`
    UPDATE notifications SET is_email_queued = false WHERE id = ANY (${queuedRows.map((row) => row.id)})`);
}

function renderDigest(
  { configuration }: ServiceContext,
  { email, workspaceId, workspaceName }: Recipient,
  rows: [NotificationRow, ...NotificationRow[]],
): Email {
  const { title, path } =
    rows.length === 1
      ? convertToNotification(rows[0])
      : { title: `${rows.length} updates for you`, path: '/notifications' };
  return renderEmail({
    to: email,
    subject: `${title} · ${workspaceName}`,
    heading: title,
    paragraphs: [`Here is what you haven’t seen yet in ${workspaceName}.`],
    details: rows
      .slice(0, MAX_LISTED_NOTIFICATIONS)
      .map(convertToNotification)
      .map((notification) => ({
        label: notification.title,
        value: notification.subject ?? 'Open the chat',
        url: buildAppLink(configuration, workspaceId, notification.path),
      })),
    action: { label: 'Open Paraph', url: buildAppLink(configuration, workspaceId, path) },
    footnote: `Paraph e-mails what stays unread for ${NOTIFICATION_EMAIL_DELAY_MINUTES} minutes. Change this in the app, under Settings, Notifications.`,
  });
}
