import { type AgentRun, formatAmountInput, formatMoney, type InvoiceProposal } from '@paraph/api-schema';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { formatIban } from '@/lib/processes/process-labels';

import { DetailRow, ProposalDetails, type ProposalProps } from './proposal-details';

const SOURCE_FOOTNOTES: Record<InvoiceProposal['source'], string | undefined> = {
  xml: 'Read from the e-invoice data in the file.',
  text: undefined,
  ocr: 'Read from a picture, so check the figures.',
};

/** A missing value is shown only for a field that the form requires. */
export function InvoiceProposalView({ run, proposal, children }: ProposalProps<'invoice'>): ReactNode {
  const { source, supplier, invoiceNumber, issueDate, dueDate, net, tax, total, iban } = proposal;
  return (
    <>
      <ProposalDetails footnote={SOURCE_FOOTNOTES[source]}>
        <View accessible className="mb-1 border-b border-border pb-2.5 pt-2">
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {supplier ?? 'Supplier not found'}
          </Text>
          <Text variant="heading">{total ? formatMoney(total) : 'Total not found'}</Text>
        </View>
        {net && <DetailRow label="Net" value={formatMoney(net)} />}
        {tax && <DetailRow label="Tax" value={formatMoney(tax)} />}
        <RequiredDetailRow label="Number" value={invoiceNumber} />
        {issueDate && <DetailRow label="Issued" value={formatCalendarDate(issueDate)} />}
        <RequiredDetailRow label="Due" value={dueDate && formatCalendarDate(dueDate)} />
        {iban && <DetailRow label="IBAN" value={formatIban(iban)} />}
      </ProposalDetails>
      {children}
      {!run.documentId && <Button label="Review and send" isCompact onPress={() => openInvoiceForm(run, proposal)} />}
    </>
  );
}

function RequiredDetailRow({ label, value }: { label: string; value: string | null }): ReactNode {
  return <DetailRow label={label} value={value ?? 'Not found'} valueColor={value ? 'foreground' : 'warning'} />;
}

function openInvoiceForm(run: AgentRun, { supplier, invoiceNumber, total, dueDate, iban }: InvoiceProposal): void {
  router.push({
    pathname: '/processes/new',
    params: {
      type: 'finance_invoice',
      messageId: run.triggerMessageId ?? '',
      attachmentId: run.attachment?.id ?? '',
      supplier: supplier ?? '',
      invoiceNumber: invoiceNumber ?? '',
      amount: total ? formatAmountInput(total) : '',
      currency: total?.currency ?? '',
      dueDate: dueDate ?? '',
      iban: formatIban(iban ?? ''),
    },
  });
}
