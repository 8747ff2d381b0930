import type { ServiceContext } from '#infrastructure/context';
import type { Transaction } from '#infrastructure/database/database';

export function publishCalendarChange({ realtime }: ServiceContext, transaction: Transaction, memberId: string): void {
  realtime.publishRecordChange(transaction, [memberId], { recordType: 'calendar', recordId: memberId });
}
