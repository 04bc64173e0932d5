import type { UseQueryResult } from '@tanstack/react-query';
import { photosApi, type PastWork, type PhotoSize } from '@tradesman/contract/api/photos';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useDevice } from '../device/device';
import { useAccount } from './session';
import { useUpload } from './uploads';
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
  const upload = useUpload(photosApi.upload);
  return (jpeg, signal, onProgress) => {
    const bytes = Uint8Array.from(atob(jpeg), (byte) => byte.charCodeAt(0));
    return upload({ bytes, type: 'image/jpeg' }, { signal, onProgress });
  };
}

export function usePastWork(tradespersonId: string): UseQueryResult<PastWork> {
  return useRead(photosApi.pastWork, { params: { id: tradespersonId } }, KEPT_OFFLINE);
}
