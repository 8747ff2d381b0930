import { setTimeout } from 'node:timers/promises';

import { io } from 'socket.io-client';
import { vi } from 'vitest';

import { processDocument, sendSocketMessage, uploadRecording } from './workload-steps';
import { WriteLog } from './write-log';
import { addMember, createWorkspace, type MemberActor, type ServerHandle } from '../../src/api-actors';
import { createGroup } from '../../src/chat-actors';

const TEAM_COUNT = 4;
const APPROVERS_PER_TEAM = 5;
const PROGRESS_TIMEOUT_MS = 120_000;
/** Keep each member under the rate limits. */
const STEP_DELAYS_MS = { message: 100, upload: 1500, document: 500 };

type Progress = Record<'messageCount' | 'decisionCount' | 'signatureCount' | 'uploadCount' | 'failureCount', number>;

export interface Workload {
  admin: MemberActor;
  log: WriteLog;
  getProgress(): Progress;
  /** Resolves when each counter has grown by its value in `increase`. */
  waitForProgress(increase: Partial<Progress>): Promise<void>;
  /** Lets every step finish, so that each write that was attempted has been acknowledged. */
  stop(): Promise<void>;
}

/** Creates a workspace in which teams send messages, upload files, approve and sign until `stop` is called. */
export async function startWorkload(server: ServerHandle): Promise<Workload> {
  const admin = await createWorkspace(server);
  const log = new WriteLog();
  let isRunning = true;

  async function repeatStep(delayMs: number, runStep: () => Promise<void>): Promise<void> {
    while (isRunning) {
      await runStep();
      await setTimeout(delayMs);
    }
  }

  async function sendMessages({ connection: { baseUrl, ...auth } }: MemberActor, group: { id: string }): Promise<void> {
    const socket = io(baseUrl, { auth, transports: ['websocket'], forceNew: true, reconnectionDelayMax: 500 });
    await repeatStep(STEP_DELAYS_MS.message, () => sendSocketMessage(log, socket, group));
    socket.disconnect();
  }

  const teams = await Promise.all(Array.from({ length: TEAM_COUNT }, () => createTeam(server, admin)));
  const completion = Promise.all(
    teams.flatMap(({ owner, approvers, group }, teamIndex) => [
      ...[owner, ...approvers].map((member) => sendMessages(member, group)),
      ...approvers.slice(0, 1).map((member) => repeatStep(STEP_DELAYS_MS.upload, () => uploadRecording(log, member))),
      repeatStep(STEP_DELAYS_MS.document, () => processDocument(log, { owner, approvers, isSigned: teamIndex === 0 })),
    ]),
  );

  const getProgress = (): Progress => ({
    messageCount: log.messages.length,
    decisionCount: log.decidedStepIds.length,
    signatureCount: log.documents.filter(({ isSigned }) => isSigned).length,
    uploadCount: log.uploads.length,
    failureCount: log.failureCount,
  });

  return {
    admin,
    log,
    getProgress,
    async waitForProgress(increase) {
      const initialProgress = getProgress();
      const increments = Object.entries(increase) as [keyof Progress, number][];
      const hasProgressed = () =>
        increments.every(([name, count]) => getProgress()[name] >= initialProgress[name] + count);
      await Promise.race([completion, vi.waitUntil(hasProgressed, { timeout: PROGRESS_TIMEOUT_MS, interval: 10 })]);
    },
    async stop() {
      isRunning = false;
      await completion;
    },
  };
}

async function createTeam(server: ServerHandle, admin: MemberActor) {
  const owner = await addMember(server, admin);
  const approvers = await Promise.all(Array.from({ length: APPROVERS_PER_TEAM }, () => addMember(server, admin)));
  return { owner, approvers, group: await createGroup(owner, approvers) };
}
