import { accountApi } from '@tradesman/contract/api/account';
import { useState } from 'react';
import { useUserChange } from '../../../data/account';
import { useUrlOnServer } from '../../../data/photos';
import { useUserIfAny } from '../../../data/session';
import { SHOWS_OWN_ERRORS } from '../../../data/use-endpoint';
import { useDevice } from '../../../device/device';
import { useSearchPoint } from '../../places/use-search-point';
import type { JobValues } from './booking-values';

export interface JobPreparation {
  asksForPhone: boolean;
  /** Saves the phone number, uploads the photos picked as a guest, and gives every photo's URL on the server. */
  prepare: (values: JobValues) => Promise<string[]>;
}

export function useJobPreparation(carriedPhone: JobValues['phone']): JobPreparation {
  const user = useUserIfAny();
  const { region } = useDevice().locale;
  const savePhone = useUserChange(accountApi.update, SHOWS_OWN_ERRORS);
  const urlOnServer = useUrlOnServer();
  const search = useSearchPoint();
  const [asksForPhone] = useState(!user?.phone || !!carriedPhone);
  return {
    asksForPhone,
    async prepare({ address, phone, photoUrls }) {
      // Someone who came by a link has never told Home where they are.
      if (search.point === null) search.choose(address);
      if (asksForPhone && (phone || user?.phone)) await savePhone.mutateAsync({ body: { phone, region } });
      return Promise.all(photoUrls.map(urlOnServer));
    },
  };
}
