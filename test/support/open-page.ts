import type { Person } from './people';

/** Fetches one of the server's pages as a browser would, and gives its words too. */
export async function openPage(url: string, languages = 'en-GB', method = 'GET') {
  const response = await fetch(url, {
    method,
    headers: { accept: 'text/html', 'accept-language': languages },
  });
  const source = await response.text();
  const text = source
    .replace(/.*<body>/s, '')
    .replaceAll(/<[^>]*>/g, ' ')
    .replaceAll(/\s+/g, ' ');
  return { status: response.status, url: response.url, headers: response.headers, source, text };
}

export const linkOf = async (party: Person, jobId: string) => (await party.put(`/jobs/${jobId}/link`)).url;
