import type { LocalFile } from '@/device/local-file';
import { flushPromises, type PendingRequest, TestDevice } from '@/lib/chat/__tests__/test-device';

import { type MemberActor, uploadFile } from '../../api-actors';
import { createPdf } from '../../fixtures/pdf';

type DeliverResponse = () => Promise<void>;

/** A `TestDevice` whose requests the test forwards to a real server. */
export class ConnectedDevice extends TestDevice {
  readonly heldResponses: DeliverResponse[] = [];
  /** Replace it to forward to another server process. */
  actor: MemberActor;

  constructor(actor: MemberActor, conversationId: string) {
    super(actor.id, conversationId);
    this.actor = actor;
  }

  /** Runs `request` on the server and adds the response to `heldResponses`. */
  async forwardRequest(request: PendingRequest): Promise<void> {
    try {
      const response = await this.callServer(request);
      this.heldResponses.push(() => request.resolve(response));
    } catch (error) {
      this.heldResponses.push(() => request.reject(error as Error));
    }
  }

  /** Runs `request` on the server, and reports a timeout to the engine. */
  async dropResponse(request: PendingRequest): Promise<void> {
    await this.callServer(request);
    await request.reject();
  }

  /** Behaves as a working network until the engine has nothing more to request. */
  async forwardAllRequests(): Promise<void> {
    await flushPromises();
    while (this.requests.length + this.heldResponses.length > 0) {
      for (const request of this.requests.splice(0)) await this.forwardRequest(request);
      for (const deliverResponse of this.heldResponses.splice(0)) await deliverResponse();
    }
  }

  async reconnectToServer(): Promise<void> {
    this.engine.refreshState();
    await this.forwardAllRequests();
  }

  private async callServer({ name, parameters: [input] }: PendingRequest) {
    if (name !== 'uploadFile') return this.actor.api[name](input as never);
    const { fileName, mimeType } = input as LocalFile;
    const content = mimeType === 'application/pdf' ? await createPdf('Terms') : Buffer.from('<html></html>');
    return uploadFile(this.actor, fileName, content);
  }
}
