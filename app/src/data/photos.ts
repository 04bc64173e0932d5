import type { UseQueryResult } from '@tanstack/react-query';
import { photosApi, type PastWork, type PhotoSize } from '@tradesman/contract/api/photos';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useDevice } from '../device/device';
import type { Network } from '../device/network';
import { untilAnswered, withKey } from './lost-replies';
import { useAccount, useSession } from './session';
import { KEPT_OFFLINE, useRead } from './use-endpoint';

/** For profile photos and past work, which need no token. */
export function usePublicPhoto(url: string | null | undefined, size: PhotoSize): ImageSource | null {
  const { serverUrl } = useDevice();
  return useMemo(() => (url ? { uri: `${serverUrl}${url}?size=${size}` } : null), [serverUrl, url, size]);
}

/** In a browser, each new source object with headers is fetched again, so this one is kept. */
export function usePhoto(url: string, size: PhotoSize): ImageSource {
  const source = usePublicPhoto(url, size);
  const { token } = useAccount();
  return useMemo(() => ({ ...source, headers: { authorization: `Bearer ${token}` } }), [source, token]);
}

type Upload = (
  jpeg: string,
  signal: AbortSignal,
  onProgress: (share: number) => void,
) => Promise<{ url: string }>;

export function useUploadPhoto(): Upload {
  const { api } = useSession();
  const { storage } = useAccount();
  const { photos } = useDevice();
  return (jpeg, signal, onProgress) => {
    const body = Uint8Array.from(atob(jpeg), (byte) => byte.charCodeAt(0));
    const sendBytes: Network['fetch'] = (url, init) => {
      const headers = new Headers(init?.headers);
      headers.set('content-type', photosApi.upload.upload.type);
      return photos.send(url, { ...init, headers, body, signal }, onProgress);
    };
    // The server tells one key's photos apart by their bytes.
    return withKey(storage, photosApi.upload, 'any photo', (headers) =>
      untilAnswered(() => {
        if (signal.aborted) throw new Error('The upload was called off.');
        return api(photosApi.upload, { headers }, sendBytes);
      }),
    );
  };
}

export function usePastWork(tradespersonId: string): UseQueryResult<PastWork> {
  return useRead(photosApi.pastWork, { params: { id: tradespersonId } }, KEPT_OFFLINE);
}
