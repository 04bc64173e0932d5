import { businessApi } from '@tradesman/contract/api/business';
import { invoicesApi } from '@tradesman/contract/api/invoices';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { creditInvoice } from './credit-invoice';
import { issueInvoice } from './issue-invoice';
import { listInvoices } from './list-invoices';
import { moveInvoices } from './move-invoices';
import { setFirstNumber } from './numbering';
import { recordPayment, removePayment } from './payments';
import { forgetClient, personalData } from './personal-data';
import { readBusiness } from './read-business';
import { readInvoice } from './read-invoices';
import { remindOfOverdueInvoices } from './remind-of-overdue';
import { sayPaid, unsayPaid } from './said-paid';
import { saveBusiness } from './save-business';
import { streamSpreadsheet } from './spreadsheet';
import { readTakings } from './takings';

export const billing: Feature = {
  routes: [
    route(businessApi.get, ({ db, caller }) => readBusiness(db, caller.id)),
    route(businessApi.save, saveBusiness),
    route(businessApi.setFirstNumber, setFirstNumber),
    route(invoicesApi.issue, issueInvoice),
    route(invoicesApi.get, ({ db, params, caller, now, language }) =>
      readInvoice(db, params.id, caller.id, now, language),
    ),
    route(invoicesApi.list, listInvoices),
    route(invoicesApi.recordPayment, recordPayment),
    route(invoicesApi.removePayment, removePayment),
    route(invoicesApi.sayPaid, sayPaid),
    route(invoicesApi.unsayPaid, unsayPaid),
    route(invoicesApi.credit, creditInvoice),
    route(invoicesApi.takings, readTakings),
    route(invoicesApi.spreadsheet, streamSpreadsheet),
  ],
  afterClientMerge: [moveInvoices],
  everyMinute: [remindOfOverdueInvoices],
  forgettingAClient: [forgetClient],
  personalData,
};
