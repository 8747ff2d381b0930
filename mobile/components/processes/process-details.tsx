import { type DocumentSummary, type Process } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useDocumentProcess } from '@/hooks/use-document-process';
import { useMember } from '@/hooks/use-members';
import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { formatMemberName } from '@/lib/members/member-directory';
import { formatIban } from '@/lib/processes/process-labels';

/** The submitted form of a leave or invoice document. */
export function ProcessDetails({ document }: { document: DocumentSummary }): ReactNode {
  const process = useDocumentProcess(document);
  if (!process) return null;
  return process.type === 'hr_leave' ? (
    <LeaveDetails {...process.formData} />
  ) : (
    <InvoiceDetails {...process.formData} />
  );
}

function LeaveDetails({
  firstDay,
  lastDay,
  workingDayCount,
  substituteId,
  note,
}: Process<'hr_leave'>['formData']): ReactNode {
  const substitute = useMember(substituteId);
  return (
    <RowGroup>
      <Row title="First day" value={formatCalendarDate(firstDay)} />
      <Row title="Last day" value={formatCalendarDate(lastDay)} />
      <Row title="Working days" value={String(workingDayCount)} />
      {substitute && <Row title="Substitute" value={formatMemberName(substitute)} />}
      {note ? <Row title="Note" subtitle={note} /> : null}
    </RowGroup>
  );
}

function InvoiceDetails({ supplier, invoiceNumber, dueDate, iban }: Process<'finance_invoice'>['formData']): ReactNode {
  return (
    <RowGroup>
      <Row title="Supplier" value={supplier} />
      <Row title="Invoice number" value={invoiceNumber} />
      <Row title="Due" value={formatCalendarDate(dueDate)} />
      {iban ? <Row title="IBAN" value={formatIban(iban)} /> : null}
    </RowGroup>
  );
}
