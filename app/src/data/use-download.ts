import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Endpoint, Sent } from '@tradesman/contract/api/endpoint';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import { useSession } from './session';

/** Fetches a file, and hands it to the user under that name. */
export function useDownload<E extends Endpoint & { produces: string }>(
  endpoint: E,
  name: string,
): UseMutationResult<void, Error, Sent<E>> {
  const { t } = useTranslation('invoices');
  const { api } = useSession();
  const { files } = useDevice();
  return useMutation({
    meta: { changesNothingShown: true },
    async mutationFn(sent) {
      const content = (await api(endpoint, sent)) as Uint8Array<ArrayBuffer>;
      // Android finds apps by the bare media type.
      const mediaType = endpoint.produces.replace(/;.*/, '');
      await files.offer({ name, mediaType, content }).catch((cause: unknown) => {
        throw new Error(t('file.cannotSave'), { cause });
      });
    },
  });
}
