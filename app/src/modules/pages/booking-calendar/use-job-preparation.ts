import { accountApi } from '@tradesman/contract/api/account';
import { savedAddressesApi } from '@tradesman/contract/api/saved-addresses';
import { useState } from 'react';
import { useUserChange, useSavedAddresses } from '../../../data/account';
import { useUrlOnServer } from '../../../data/photos';
import { useUserIfAny } from '../../../data/session';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useDevice } from '../../../device/device';
import { hasContact } from '../../places/address';
import { useSearchPoint } from '../../places/use-search-point';
import type { JobValues } from './booking-values';

export interface JobPreparation {
  asksForPhone: boolean;
  /** Saves the phone number and a first address, uploads a guest's photos, and gives each photo's URL on the server. */
  prepare: (values: JobValues) => Promise<string[]>;
}

export function useJobPreparation(carriedPhone: JobValues['phone']): JobPreparation {
  const user = useUserIfAny();
  const { region } = useDevice().locale;
  const savePhone = useUserChange(accountApi.update, SHOWS_OWN_ERRORS);
  const urlOnServer = useUrlOnServer();
  const search = useSearchPoint();
  const keepFirstAddress = useKeepFirstAddress();
  const [asksForPhone] = useState(!user?.phone || !!carriedPhone);
  return {
    asksForPhone,
    async prepare(values) {
      const { address, phone, photoUrls } = values;
      // Someone who came by a link has never told Home where they are.
      if (search.point === null) search.choose(address);
      if (asksForPhone && (phone || user?.phone)) await savePhone.mutateAsync({ body: { phone, region } });
      keepFirstAddress(values);
      return Promise.all(photoUrls.map(urlOnServer));
    },
  };
}

/** Someone who skipped profile setup gives their address only once. The job is sent whether or not that works. */
function useKeepFirstAddress(): (values: JobValues) => void {
  const hasNone = useSavedAddresses().data?.items.length === 0;
  const add = useSend(savedAddressesApi.add, SHOWS_OWN_ERRORS);
  return ({ address, flat, accessNotes, ...job }) => {
    // A door that someone else opens is seldom their own.
    if (!hasNone || !add.isIdle || hasContact(job)) return;
    const { line, city, postcode, lat, lon, exactPosition } = address;
    add.mutate({ body: { line, city, postcode, lat, lon, exactPosition, flat, accessNotes } });
  };
}
