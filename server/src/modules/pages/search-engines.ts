import type { publicPagesApi } from '@tradesman/contract/api/public-pages';
import { sql } from 'kysely';
import { html } from '../../html/html';
import type { Call } from '../../http/route';
import { pageUrlOf, type PageOwner } from '../people/tradespeople/page-address';

// A sitemap may hold 50,000, but writing that many at once would hold up other requests.
const PAGES_IN_A_PART = 2000;

/**
 * Every public page may be fetched, since that is how a search engine learns of its `noindex` and how a link gets
 * its preview. The same profile in the app and the API may not.
 */
const OPEN_PATHS = ['/p/', '/photos/', '/app/icons/', '/sitemap.xml', '/.well-known/', '/$', '/app/$'];

export async function serveRobots({ db, settings }: Call<typeof publicPagesApi.robots>): Promise<string> {
  const { pages } = await db
    .selectFrom('profiles')
    .select(sql<number>`count(*)::integer`.as('pages'))
    .where(sql<boolean>`indexable`)
    .executeTakeFirstOrThrow();
  const sitemaps = Array.from(
    { length: Math.ceil(pages / PAGES_IN_A_PART) },
    (_, index) => `Sitemap: ${settings.publicUrl}/sitemap.xml${index > 0 ? `?part=${index + 1}` : ''}`,
  );
  return [
    'User-agent: *',
    ...OPEN_PATHS.map((path) => `Allow: ${path}`),
    'Disallow: /',
    ...sitemaps,
    '',
  ].join('\n');
}

export async function serveSitemap({
  db,
  query,
  settings,
}: Call<typeof publicPagesApi.sitemap>): Promise<string> {
  const { rows } = await sql<PageOwner>`
    select display_name, page_code
    from (
      select user_id, page_code from profiles where indexable
      order by page_code limit ${sql.lit(PAGES_IN_A_PART)} offset ${(query.part - 1) * PAGES_IN_A_PART}) part
    join users on id = user_id
    where deletion_requested_at is null and suspension_reason is null`.execute(db);
  const entries = rows.map((owner) => html`<url><loc>${pageUrlOf(settings.publicUrl, owner)}</loc></url>`);
  return `<?xml version="1.0" encoding="UTF-8"?>
<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${entries.join('\n')}</urlset>`;
}
