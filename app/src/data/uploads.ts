import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import type { Answer, Endpoint, Sent, Upload } from '@tradesman/contract/api/endpoint';
import { useDevice } from '../device/device';
import type { Network } from '../device/network';
import { untilAnswered, withKey } from './lost-replies';
import { useSession } from './session';

type Uploading = Endpoint & { upload: Upload };

export type SentFile<E extends Uploading> = Omit<Sent<E>, 'body'> & {
  bytes: Uint8Array<ArrayBuffer>;
  type: E['upload']['types'][number];
};

interface Watching {
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

/** Sends a file's bytes, and sees them through a lost reply. */
export function useUpload<E extends Uploading>(
  endpoint: E,
): (file: SentFile<E>, watching?: Watching) => Promise<Answer<E>> {
  const { api, account } = useSession();
  const { photos } = useDevice();
  return ({ bytes, type, ...sent }, { signal, onProgress = (): void => {} } = {}) => {
    if (!account) throw new Error('A guest cannot upload.');
    const sendBytes: Network['fetch'] = (url, init) => {
      const headers = new Headers(init?.headers);
      headers.set('content-type', type);
      return photos.send(url, { ...init, headers, body: bytes, signal }, onProgress);
    };
    // The server tells one key's files apart by their bytes.
    return withKey(account.storage, endpoint, sent, (headers) =>
      untilAnswered(() => {
        if (signal?.aborted) throw new Error('The upload was called off.');
        return api(endpoint, { ...(sent as Sent<E>), headers }, sendBytes);
      }),
    );
  };
}

/** As `useSend`, for a file. */
export function useSendFile<E extends Uploading>(
  endpoint: E,
  options: UseMutationOptions<Answer<E>, Error, SentFile<E>> = {},
): UseMutationResult<Answer<E>, Error, SentFile<E>> {
  const upload = useUpload(endpoint);
  return useMutation({ mutationFn: (file) => upload(file), ...options, meta: { ...options.meta, endpoint } });
}
