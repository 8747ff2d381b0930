import { SMTPServer } from 'smtp-server';

import { type Listener, startListener } from '../network';

/** Answers every recipient with `responseCode` and `responseText`, on a free loopback port. */
export function startRejectingSmtpServer(responseCode: number, responseText: string): Promise<Listener> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) => callback(Object.assign(new Error(responseText), { responseCode })),
  });
  smtpServer.on('error', (error) => console.warn(`Rejecting SMTP server: ${error.message}`));
  return startListener(smtpServer.server);
}
