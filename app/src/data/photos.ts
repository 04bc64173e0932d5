import type { UseQueryResult } from '@tanstack/react-query';
import { photosApi, type PastWork, type PhotoSize } from '@tradesman/contract/api/photos';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useDevice } from '../device/device';
import { useSession } from './session';
import { useUpload } from './uploads';
import { KEPT_OFFLINE, useRead } from './use-endpoint';

/** For profile photos and past work, which need no token. */
export function usePublicPhoto(url: string | null | undefined, size: PhotoSize): ImageSource | null {
  const { serverUrl } = useDevice();
  return useMemo(() => (url ? { uri: `${serverUrl}${url}?size=${size}` } : null), [serverUrl, url, size]);
}

// A guest cannot upload, so their photos stay in the form as URLs that hold the bytes.
const ON_DEVICE = 'data:image/jpeg;base64,';

export const urlOnDevice = (jpeg: string): string => ON_DEVICE + jpeg;

/** In a browser, each new source object with headers is fetched again, so this one is kept. */
export function usePhoto(url: string, size: PhotoSize): ImageSource {
  const source = usePublicPhoto(url, size);
  const token = useSession().account?.token;
  return useMemo(() => {
    if (url.startsWith(ON_DEVICE)) return { uri: url };
    return { ...source, ...(token && { headers: { authorization: `Bearer ${token}` } }) };
  }, [url, source, token]);
}

type Upload = (
  jpeg: string,
  signal: AbortSignal,
  onProgress: (share: number) => void,
) => Promise<{ url: string }>;

export function useUploadPhoto(): Upload {
  const upload = useUpload(photosApi.upload);
  const { account } = useSession();
  return async (jpeg, signal, onProgress) => {
    if (!account) return { url: urlOnDevice(jpeg) };
    const bytes = Uint8Array.from(atob(jpeg), (byte) => byte.charCodeAt(0));
    return upload({ bytes, type: 'image/jpeg' }, { signal, onProgress });
  };
}

/** Gives a photo's URL on the server, first uploading it if it was picked as a guest. */
export function useUrlOnServer(): (url: string) => Promise<string> {
  const upload = useUploadPhoto();
  return async (url) => {
    if (!url.startsWith(ON_DEVICE)) return url;
    return (await upload(url.slice(ON_DEVICE.length), new AbortController().signal, () => {})).url;
  };
}

export function usePastWork(tradespersonId: string): UseQueryResult<PastWork> {
  return useRead(photosApi.pastWork, { params: { id: tradespersonId } }, KEPT_OFFLINE);
}
