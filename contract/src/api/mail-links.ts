import * as z from 'zod';
import { HTML, type Endpoints } from './endpoint';

const page = {
  method: 'GET',
  access: 'anyone',
  params: z.object({ key: z.base64url().max(100) }),
  rateLimit: { max: 6000, seconds: 3600 },
  produces: HTML,
} as const;

// Mail programs post either kind of form (RFC 8058), and nothing in it matters.
const button = { ...page, method: 'POST', upload: { types: ['*/*'], maxBytes: 1024 } } as const;

export const mailLinksApi = {
  unsubscribePage: { ...page, path: '/unsubscribe/:key', summary: 'Show the page that alert mail links to' },
  unsubscribe: {
    ...button,
    path: '/unsubscribe/:key',
    summary: 'Turn alerts off for the recipient of an alert mail',
  },
  disownPage: { ...page, path: '/not-me/:key', summary: 'Show the page behind “This is not me”' },
  disown: { ...button, path: '/not-me/:key', summary: 'Stop an account’s mail to an unconfirmed address' },
} satisfies Endpoints;
