import { useEffect, useEffectEvent, useState } from 'react';
import { useUploadPhoto } from '../../data/photos';

export interface Upload {
  key: number;
  jpeg: string;
  /** From 0 to 1. */
  sent: number;
  error?: string;
}

interface Uploads {
  /** Those that wait, run or have failed. */
  uploads: Upload[];
  add: (jpegs: string[]) => void;
  retry: (key: number) => void;
  drop: (key: number) => void;
}

let lastKey = 0;

/** Sends photos one at a time, which keeps their order. An upload is done once `onUploaded` has succeeded too. */
export function useUploads(onUploaded: (url: string) => unknown): Uploads {
  const uploadPhoto = useUploadPhoto();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const next = uploads.find((upload) => !upload.error);

  function update(key: number, changes: Partial<Upload>): void {
    setUploads((all) => all.map((upload) => (upload.key === key ? { ...upload, ...changes } : upload)));
  }
  function drop(key: number): void {
    setUploads((all) => all.filter((upload) => upload.key !== key));
  }

  const handOver = useEffectEvent(onUploaded);
  const sendNext = useEffectEvent((signal: AbortSignal) => {
    if (!next) return;
    uploadPhoto(next.jpeg, signal, (sent) => update(next.key, { sent }))
      .then(({ url }) => signal.aborted || handOver(url))
      .then(() => drop(next.key))
      .catch((error: Error) => signal.aborted || update(next.key, { error: error.message }));
  });
  useEffect(() => {
    const sending = new AbortController();
    sendNext(sending.signal);
    return () => sending.abort();
  }, [next?.key]);

  return {
    uploads,
    add(jpegs) {
      const added = jpegs.map((jpeg) => ({ key: ++lastKey, jpeg, sent: 0 }));
      setUploads((all) => [...all, ...added]);
    },
    // It goes to the back, so that it does not cut off the one being sent.
    retry: (key) =>
      setUploads((all) => [
        ...all.filter((upload) => upload.key !== key),
        ...all.filter((upload) => upload.key === key).map(({ jpeg }) => ({ key, jpeg, sent: 0 })),
      ]),
    drop,
  };
}
