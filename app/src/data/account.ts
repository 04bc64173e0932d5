import {
  useMutation,
  useQuery,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { accountApi, type User } from '@tradesman/contract/api/account';
import { calendarsApi } from '@tradesman/contract/api/calendars';
import { dataRightsApi } from '@tradesman/contract/api/data-rights';
import type { Endpoint } from '@tradesman/contract/api/endpoint';
import { savedAddressesApi, type SavedAddress } from '@tradesman/contract/api/saved-addresses';
import { useFormats } from '../text/formats';
import { useSession, useUser, useUserIfAny } from './session';
import { useOfferFile } from './use-download';
import { KEPT_OFFLINE, keyOf, useRead, useSend, type Sender } from './use-endpoint';

/** Refreshes the stored user like any query, and tells the server which language to write notifications in. */
export function useKeepUserInStep(): void {
  const { api, updateUser } = useSession();
  const stored = useUser();
  const { language } = useFormats();
  useQuery({
    queryKey: keyOf(accountApi.get),
    async queryFn() {
      let user = await api(accountApi.get, {});
      if (user.language !== language) user = await api(accountApi.update, { body: { language } });
      if (JSON.stringify(user) !== JSON.stringify(stored)) updateUser(user);
      return user;
    },
    notifyOnChangeProps: [],
  });
}

/** For every change that answers with the user. */
export function useUserChange<E extends Endpoint & Pick<typeof accountApi.get, 'response'>>(
  endpoint: E,
  options?: Pick<UseMutationOptions, 'meta' | 'scope'>,
): Sender<E> {
  const { updateUser } = useSession();
  return useSend(endpoint, { ...options, onSuccess: (user) => updateUser(user as User) });
}

export function useCalendarFeed(): UseQueryResult<{ createdAt: string | null }> {
  return useRead(calendarsApi.feedState, {});
}

export function useExportData(): UseMutationResult<void, Error, void> {
  const { api } = useSession();
  const offer = useOfferFile();
  return useMutation({
    meta: { changesNothingShown: true },
    async mutationFn() {
      const data = await api(dataRightsApi.export, {});
      const content = JSON.stringify(data, null, 2);
      await offer({ name: 'tradesman-booking-data.json', mediaType: 'application/json', content });
    },
  });
}

/** The default comes first. Only customers have any. */
export function useSavedAddresses(): UseQueryResult<{ items: SavedAddress[] }> {
  return useRead(
    savedAddressesApi.list,
    {},
    { ...KEPT_OFFLINE, enabled: useUserIfAny()?.role === 'customer' },
  );
}
