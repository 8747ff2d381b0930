import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import { vi } from 'vitest';

import { MAIL_PASSWORD } from '../mail/mail-account';
import { findFreePort, LOOPBACK_HOST } from '../network';
import type { TlsIdentity } from '../tls-identity';

const START_TIMEOUT_MS = 30_000;
const FIRST_DELIVERY_TIME_SECONDS = Date.UTC(2026, 0, 1) / 1000;

export interface Dovecot {
  tlsPort: number;
  startTlsPort: number;
  /** Writes a Maildir, oldest message first. Any user name logs in with MAIL_PASSWORD. */
  addAccount(username: string, sources: (string | Buffer)[]): Promise<void>;
  runDoveadm(...commandArguments: string[]): Promise<string>;
  stop(): Promise<void>;
}

/** Starts the installed Dovecot 2.3 on loopback, with all its files in a temporary directory. */
export async function startDovecot(tlsIdentity: TlsIdentity): Promise<Dovecot> {
  const directory = await mkdtemp(path.join(tmpdir(), 'paraph-dovecot-'));
  const configurationPath = path.join(directory, 'dovecot.conf');
  const ports = { tlsPort: await findFreePort(), startTlsPort: await findFreePort() };
  const owner = await getProcessOwner();
  await chmod(directory, 0o755);
  await writeFile(path.join(directory, 'tls.pem'), `${tlsIdentity.key}\n${tlsIdentity.cert}\n`);
  await writeFile(configurationPath, buildConfiguration(directory, ports, owner));

  const options = { env: { PATH: `${process.env.PATH}:/usr/sbin` }, stderr: 'inherit', reject: false } as const;
  const subprocess = execa('dovecot', ['-F', '-c', configurationPath], options);
  await vi.waitFor(() => probePort(ports.startTlsPort), START_TIMEOUT_MS);

  return {
    ...ports,
    async addAccount(username, sources) {
      const maildirPath = path.join(directory, 'mail', username);
      await mkdir(path.join(maildirPath, 'cur'), { recursive: true });
      for (const [index, source] of sources.entries()) {
        const deliveryTime = FIRST_DELIVERY_TIME_SECONDS + index;
        const messagePath = path.join(maildirPath, 'cur', `${deliveryTime}.paraph:2,`);
        await writeFile(messagePath, source);
        await utimes(messagePath, deliveryTime, deliveryTime);
      }
      await execa('chown', ['-R', `${owner.user}:${owner.group}`, maildirPath]);
    },
    async runDoveadm(...commandArguments) {
      return (await execa('doveadm', ['-c', configurationPath, ...commandArguments])).stdout;
    },
    async stop() {
      subprocess.kill();
      await subprocess;
      await rm(directory, { recursive: true, force: true });
    },
  };
}

async function probePort(port: number): Promise<void> {
  const socket = connect(port, LOOPBACK_HOST);
  await once(socket, 'connect');
  socket.destroy();
}

/** Dovecot does not run its login and mail processes as root. */
async function getProcessOwner(): Promise<{ user: string; group: string }> {
  const user = userInfo().uid === 0 ? 'nobody' : userInfo().username;
  return { user, group: (await execa('id', ['-gn', user])).stdout };
}

function buildConfiguration(
  directory: string,
  { tlsPort, startTlsPort }: Pick<Dovecot, 'tlsPort' | 'startTlsPort'>,
  { user, group }: { user: string; group: string },
): string {
  return `
base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = ${directory}/dovecot.log
protocols = imap
listen = ${LOOPBACK_HOST}
ssl = required
ssl_cert = <${directory}/tls.pem
ssl_key = <${directory}/tls.pem
default_login_user = ${user}
default_internal_user = ${user}
default_internal_group = ${group}
auth_failure_delay = 0
mail_location = maildir:~
passdb {
  driver = static
  args = password=${MAIL_PASSWORD}
}
userdb {
  driver = static
  args = uid=${user} gid=${group} home=${directory}/mail/%u
}
namespace inbox {
  inbox = yes
  mailbox Sent {
    auto = create
    special_use = \\Sent
  }
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${startTlsPort}
  }
  inet_listener imaps {
    port = ${tlsPort}
  }
}
`;
}
