import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { businessApi, type Business } from '@tradesman/contract/api/business';
import type { Endpoint, Sent } from '@tradesman/contract/api/endpoint';
import {
  invoicesApi,
  type Invoice,
  type ListedInvoice,
  type Takings,
} from '@tradesman/contract/api/invoices';
import { failedWith } from './client';
import {
  KEPT_OFFLINE,
  keyOf,
  POLLED,
  usePages,
  useRead,
  useSend,
  type Pages,
  type Sender,
  type SHOWS_OWN_ERRORS,
} from './use-endpoint';
import { refetchAfterChange } from './what-changed';

export function useInvoice(id: string): UseQueryResult<Invoice> {
  return useRead(invoicesApi.get, { params: { id } }, { ...KEPT_OFFLINE, ...POLLED });
}

export function useInvoices(query: Sent<typeof invoicesApi.list>['query']): Pages<ListedInvoice> {
  return usePages(invoicesApi.list, { query });
}

export function useTakings(): UseQueryResult<{ items: Takings[] }> {
  return useRead(invoicesApi.takings, {}, KEPT_OFFLINE);
}

export function useBusiness(): UseQueryResult<Business> {
  return useRead(businessApi.get, {});
}

/** For a change that answers with an invoice, which then shows as it now is, at once. */
export function useInvoiceChange<E extends Endpoint & Pick<typeof invoicesApi.get, 'response'>>(
  endpoint: E,
  options?: typeof SHOWS_OWN_ERRORS,
): Sender<E> {
  const client = useQueryClient();
  return useSend(endpoint, {
    ...options,
    onSuccess(answer) {
      const invoice = answer as Invoice;
      client.setQueryData(keyOf(invoicesApi.get, { params: { id: invoice.id } }), invoice);
    },
    onError(error) {
      // An amount is also refused when another device has just recorded a payment.
      if (failedWith(error, 'invalid')) refetchAfterChange(client, endpoint);
    },
  });
}
