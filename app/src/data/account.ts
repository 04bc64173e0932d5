import { useQuery, type UseMutationOptions } from '@tanstack/react-query';
import { accountApi, type User } from '@tradesman/contract/api/account';
import type { Endpoint } from '@tradesman/contract/api/endpoint';
import { useFormats } from '../text/formats';
import { useSession, useUser } from './session';
import { keyOf, useSend, type Sender } from './use-endpoint';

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
