import { endpoints } from '@paraph/api-schema';

import type { Feature } from '#infrastructure/feature';
import { defineRoute } from '#infrastructure/http/route';

import { listDuplicateInvoices } from './invoices/invoice-queries';
import { correctInvoiceProcess, startInvoiceProcess } from './invoices/submit-invoice';
import { previewLeavePeriod } from './leave/leave-queries';
import { correctLeaveProcess, startLeaveProcess } from './leave/submit-leave';
import { listMessageLinks } from './list-message-links';
import { getDocumentProcess, listApprovalProcesses } from './process-queries';
import { startApprovalProcess } from './start-approval-process';
import { startSupportProcess } from './start-support-process';

export const processesFeature: Feature = {
  routes: [
    defineRoute(endpoints.listMessageLinks, listMessageLinks),
    defineRoute(endpoints.getDocumentProcess, getDocumentProcess),
    defineRoute(endpoints.listApprovalProcesses, listApprovalProcesses),
    defineRoute(endpoints.previewLeavePeriod, previewLeavePeriod),
    defineRoute(endpoints.listDuplicateInvoices, listDuplicateInvoices),
    defineRoute(endpoints.startLeaveProcess, startLeaveProcess),
    defineRoute(endpoints.startInvoiceProcess, startInvoiceProcess),
    defineRoute(endpoints.startSupportProcess, startSupportProcess),
    defineRoute(endpoints.startApprovalProcess, startApprovalProcess),
    defineRoute(endpoints.correctLeaveProcess, correctLeaveProcess),
    defineRoute(endpoints.correctInvoiceProcess, correctInvoiceProcess),
  ],
};
