import type { Availability } from '@tradesman/contract/api/availability';
import type { Tradesperson, tradespeopleApi } from '@tradesman/contract/api/tradespeople';
import { sql } from 'kysely';
import { notFound } from '../../http/api-error';
import type { Call } from '../../http/route';
import { confirmsAtOnce } from '../diary/confirms-at-once';
import { savedHours, showHours, type ShownHours } from '../diary/hours';
import { readReliability } from '../jobs/reliability';
import { shownQualifications } from '../people/qualifications/read-qualifications';
import { isBookableBy } from '../people/tradespeople/is-visible';
import { onCallFor, showOnCall, type StoredOnCall } from '../people/tradespeople/on-call';
import { PROFILE_COLUMNS } from '../people/tradespeople/own-profile';
import { pageUrlOf } from '../people/tradespeople/page-address';
import { readableTradesperson } from '../people/tradespeople/readable-tradesperson';
import { photoUrl } from '../photos/photo-url';

type Found = Omit<Tradesperson, 'photoUrl' | 'pageUrl' | 'reliability' | 'onCall' | keyof ShownHours> & {
  hours: Availability | null;
  onCall: StoredOnCall | null;
  pageCode: string;
  photoId: string | null;
};

/** Someone who is only hidden from search can still be read, since their past customers' bookings lead here. */
export async function readTradesperson({
  db,
  caller,
  params,
  now,
  settings,
}: Call<typeof tradespeopleApi.get>): Promise<Tradesperson> {
  const { rows } = await sql<Found>`
    select account.id, display_name, photo_id, reviewer_count, ${PROFILE_COLUMNS},
      ${isBookableBy(params.id, caller?.id)} as bookable,
      ${shownQualifications(params.id, now)} as qualifications,
      ${savedHours(params.id)} as hours, ${confirmsAtOnce(params.id, caller?.id)} as confirms_at_once,
      ${onCallFor(params.id, caller?.id, now)} as on_call,
      to_json(array(
        select json_build_object(
          'id', id, 'tradespersonId', tradesperson_id, 'name', name,
          'priceFrom', price_from, 'currency', currency, 'durationMinutes', duration_minutes)
        from services where tradesperson_id = user_id order by seq)) as services
    from profiles join ${readableTradesperson(params.id, caller)} account on account.id = user_id`.execute(
    db,
  );
  const [found] = rows;
  if (!found) throw notFound();
  const reliability = await readReliability(db, params.id, now);
  return {
    ...found,
    ...showHours(found.hours, found.timezone, now),
    reliability,
    onCall: showOnCall(found.onCall),
    pageUrl: pageUrlOf(settings.publicUrl, found),
    photoUrl: found.photoId && photoUrl(found.photoId),
  };
}
