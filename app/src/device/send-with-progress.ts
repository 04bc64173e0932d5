import { SECOND } from '@tradesman/contract/rules/durations';
import type { Photos } from './photos';

// A slow upload may take as long as it needs, provided that it keeps moving.
const STALL_LIMIT = 30 * SECOND;

/** `fetch` reports no upload progress, in a browser or on a phone. */
export const sendWithProgress: Photos['send'] = (
  url,
  { method = 'POST', headers, body, signal },
  onProgress,
) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abort = (): void => request.abort();
    let stalled = setTimeout(abort, STALL_LIMIT);
    request.open(method, url);
    new Headers(headers).forEach((value, name) => request.setRequestHeader(name, value));
    request.upload.addEventListener('progress', ({ loaded, total }) => {
      clearTimeout(stalled);
      stalled = setTimeout(abort, STALL_LIMIT);
      if (total > 0) onProgress(loaded / total);
    });
    request.addEventListener('load', () => {
      const type = request.getResponseHeader('content-type') ?? '';
      resolve(
        new Response(request.responseText, { status: request.status, headers: { 'content-type': type } }),
      );
    });
    request.addEventListener('loadend', () => {
      clearTimeout(stalled);
      reject(new Error('The upload ended without an answer.'));
    });
    signal?.addEventListener('abort', abort);
    request.send(body as XMLHttpRequestBodyInit);
  });
