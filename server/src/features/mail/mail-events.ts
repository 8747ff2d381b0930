import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

/** A member has one mailbox, so `memberId` is both the recipient and the record. */
export function publishMailChange({ realtime }: ServiceContext, transaction: Transaction, memberId: string): void {
  realtime.publishRecordChange(transaction, [memberId], { recordType: 'mail', recordId: memberId });
}
