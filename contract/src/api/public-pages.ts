import * as z from 'zod';
import { HTML, type Endpoints } from './endpoint';
import { queryNumber } from './fields';

const open = { method: 'GET', access: 'anyone', compressed: true } as const;

const ofOnePage = {
  ...open,
  params: z.object({ slug: z.string().max(100).describe('The end of a tradesperson’s `pageUrl`.') }),
  rateLimit: { max: 3000, seconds: 60 },
} as const;

export const publicPagesApi = {
  page: { ...ofOnePage, path: '/p/:slug', summary: 'Show a tradesperson’s public page', produces: HTML },
  cards: {
    ...ofOnePage,
    path: '/cards/:slug',
    summary: 'Show a sheet of cards to print, with the QR code of a public page',
    produces: HTML,
  },
  owner: {
    ...ofOnePage,
    path: '/pages/:slug',
    summary: 'Find whose public page this is',
    response: z.object({ tradespersonId: z.string() }),
  },
  robots: {
    ...open,
    path: '/robots.txt',
    summary: 'Tell search engines what they may read',
    rateLimit: { max: 600, seconds: 60 },
    produces: 'text/plain; charset=utf-8',
  },
  sitemap: {
    ...open,
    path: '/sitemap.xml',
    summary: 'List the public pages whose owners let search engines in. /robots.txt names each part',
    query: z.object({ part: queryNumber(z.int().min(1).max(1000)).default(1) }),
    rateLimit: { max: 60, seconds: 60 },
    produces: 'application/xml; charset=utf-8',
  },
  appleAppLinks: {
    ...open,
    path: '/.well-known/apple-app-site-association',
    summary: 'Name the iOS app that opens this server’s links, if one is set',
    produces: 'application/json',
  },
  androidAppLinks: {
    ...open,
    path: '/.well-known/assetlinks.json',
    summary: 'Name the Android app that opens this server’s links, if one is set',
    produces: 'application/json',
  },
} satisfies Endpoints;
