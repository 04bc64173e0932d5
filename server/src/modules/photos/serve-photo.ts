import { photosApi } from '@tradesman/contract/api/photos';
import { sql } from 'kysely';
import { admit } from '../../http/access';
import { ApiError, notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { IS_REPORTED } from './deleted-photos';
import { holdsPhoto } from './held-photos';

const IS_PUBLIC = sql`use in ('profile', 'past_work') and owner.suspension_reason is null`;
// The driver reads many short rows twice as fast as one long one, for which it keeps growing its buffer.
const PIECE_BYTES = 24_000;

export async function servePhoto(call: Call<typeof photosApi.get>): Promise<Buffer> {
  const { db, params, query, request, reply, now } = call;
  const { authorization } = request.headers;
  const readerId = authorization ? (await admit(db, photosApi.get, authorization, now)).id : null;
  const readerIsOperator = sql`exists (
    select from users reader
    where reader.id = ${readerId} and reader.is_operator and reader.suspension_reason is null)`;

  const { rows } = await sql<{ isPublic: boolean | null; piece: Buffer | null }>`
    with photo as materialized (
      select ${IS_PUBLIC} as is_public,
        case when ${IS_PUBLIC}
          or owner_id = ${readerId}
          or use = 'job' and exists (
            select from jobs
            where customer_id = owner_id and tradesperson_id = ${readerId} and photos.id = any(photo_ids))
          or use = 'message' and exists (
            select from messages where recipient_id = ${readerId} and ${holdsPhoto('messages', params.id)})
          or use = 'message' and exists (
            select from problems
            where customer_id = owner_id and tradesperson_id = ${readerId} and shared
              and ${holdsPhoto('problems', params.id)})
          or use = 'work' and exists (
            select from work_records join bookings using (job_id)
            where work_records.customer_id = ${readerId} and status = 'completed'
              and ${holdsPhoto('workRecords', params.id)})
          or (use not in ('job', 'message', 'work') or ${IS_REPORTED}) and ${readerIsOperator}
        then ${sql.ref(query.size === 'full' ? 'image' : 'thumbnail')} end as bytes
      from photos join users owner on owner.id = owner_id
      where photos.id = ${params.id}
        and (owner.deletion_requested_at is null and not photos.deleted or ${IS_REPORTED} and ${readerIsOperator}))
    select is_public, substring(bytes from start for ${PIECE_BYTES}::integer) as piece
    from photo left join generate_series(1, length(bytes), ${PIECE_BYTES}) as start on true
    order by start`.execute(db);
  const [photo] = rows;
  if (!photo?.piece) throw photo && !readerId ? new ApiError('unauthenticated') : notFound();

  // The others keep the default, no-store: signing out cannot empty a browser's cache.
  if (photo.isPublic) reply.header('cache-control', 'private, max-age=86400, immutable');
  return Buffer.concat(rows.flatMap(({ piece }) => piece ?? []));
}
