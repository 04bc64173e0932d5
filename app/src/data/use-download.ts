import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Endpoint, Sent } from '@tradesman/contract/api/endpoint';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import type { Files } from '../device/files';
import { useSession } from './session';

/** Hands a file to the user. The device's own errors are neither translated nor fit to show. */
export function useOfferFile(): Files['offer'] {
  const { t } = useTranslation('ui');
  const { files } = useDevice();
  return (file) =>
    files.offer(file).catch((cause: unknown) => {
      throw new Error(t('cannotSave'), { cause });
    });
}

/** Fetches a file, and hands it to the user under that name. */
export function useDownload<E extends Endpoint & { produces: string }>(
  endpoint: E,
  name: string,
): UseMutationResult<void, Error, Sent<E>> {
  const { api } = useSession();
  const offer = useOfferFile();
  return useMutation({
    meta: { changesNothingShown: true },
    async mutationFn(sent) {
      const content = (await api(endpoint, sent)) as Uint8Array<ArrayBuffer>;
      // Android finds apps by the bare media type.
      const mediaType = endpoint.produces.replace(/;.*/, '');
      await offer({ name, mediaType, content });
    },
  });
}
