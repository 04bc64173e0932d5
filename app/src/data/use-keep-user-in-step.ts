import { useQuery } from '@tanstack/react-query';
import { accountApi } from '@tradesman/contract/api/account';
import { useFormats } from '../text/formats';
import { useSession, useUser } from './session';
import { keyOf } from './use-endpoint';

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
