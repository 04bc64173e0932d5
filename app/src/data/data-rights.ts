import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { dataRightsApi } from '@tradesman/contract/api/data-rights';
import { useDevice } from '../device/device';
import { useSession } from './session';

export function useExportData(): UseMutationResult<void, Error, void> {
  const { api } = useSession();
  const { files } = useDevice();
  return useMutation({
    meta: { changesNothingShown: true },
    async mutationFn() {
      const data = await api(dataRightsApi.export, {});
      const text = JSON.stringify(data, null, 2);
      await files.offer({ name: 'tradesman-booking-data.json', mediaType: 'application/json', text });
    },
  });
}
