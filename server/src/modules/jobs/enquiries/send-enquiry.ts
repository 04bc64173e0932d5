import { randomUUID } from 'node:crypto';
import type { enquiriesApi, Enquiry } from '@tradesman/contract/api/enquiries';
import type { ErrorCode } from '@tradesman/contract/api/errors';
import { MAX_OPEN_ENQUIRIES } from '@tradesman/contract/rules/enquiries';
import { serves } from '@tradesman/contract/rules/service-area';
import { ERROR_MESSAGES } from '@tradesman/contract/text/error-messages';
import type { Translated } from '@tradesman/contract/text/language';
import { changeDiary, lockDiaries } from '../../../db/change-diary';
import type { Trx } from '../../../db/schema';
import { ApiError } from '../../../http/api-error';
import type { Call } from '../../../http/route';
import { notify, type NewNotification } from '../../notifications/notify';
import { addCustomerAsClient } from '../../people/clients/clients';
import { isBookableBy } from '../../people/tradespeople/is-visible';
import { areaOf } from '../../places/nearest';
import { addJob, type NewJob } from '../add-job';
import { notificationFor } from '../bookings/notify-party';
import { NOT_BOOKABLE } from '../bookings/request-booking';
import { describeJob } from '../describe-job';
import { storedParty } from '../read-jobs';
import { newEnquiryNotification } from './enquiry-notifications';
import { findOnCall } from './find-on-call';
import { findJobIds, readEnquiry } from './read-enquiry';
import { openEnquiry } from './write-enquiries';

type Request = Call<typeof enquiriesApi.send>;
type Parties = Pick<
  NewJob,
  'customer' | 'tradesperson' | 'clientId' | 'base' | 'trades' | 'timezone' | 'currency' | 'area'
>;

// Not the customer's own words, since a title goes into alerts and calendars.
const TITLE: Translated = { en: 'Custom job', fr: 'Travaux sur devis' };
const URGENT_TITLE: Translated = { en: 'Urgent call-out', fr: 'Dépannage urgent' };
const NO_SERVICE = { serviceId: null, priceFrom: null, agreedPrice: null };

const TOO_MANY: Translated = {
  en: `You have ${MAX_OPEN_ENQUIRIES} enquiries open. Close one before you send another.`,
  fr: `Vous avez ${MAX_OPEN_ENQUIRIES} demandes de devis en cours. Fermez-en une avant d’en envoyer une autre.`,
};

/** Reaches everyone who was asked, or nobody. */
export function sendEnquiry(request: Request): Promise<Enquiry> {
  const { caller, body, newId: id, now, language } = request;
  const { urgent = false } = body;
  return changeDiary(request, caller.id, async (trx) => {
    const isRepeat = (await findJobIds(trx, id, caller.id)).length > 0;
    if (isRepeat) return readEnquiry(trx, id, caller.id, now);
    await lockDiaries(trx, body.tradespersonIds);
    await requireRoom(trx, caller.id, now);

    const description = await describeJob(trx, caller.id, body, now);
    const details = { ...description, ...NO_SERVICE, serviceName: (urgent ? URGENT_TITLE : TITLE)[language] };
    const onCall = urgent ? await findOnCall(trx, body.tradespersonIds, caller.id, now) : undefined;
    const news: NewNotification[] = [];
    for (const tradespersonId of new Set(body.tradespersonIds)) {
      const urgentRates = onCall?.get(tradespersonId) ?? null;
      if (urgent && !urgentRates) continue;
      const parties = await introduce(trx, request, tradespersonId);
      const job = await addJob(trx, { ...details, ...parties, urgentRates, jobId: randomUUID() }, now);
      const enquiry = await openEnquiry(trx, job, { id, customerId: caller.id, urgent }, now);
      news.push(notificationFor(job, 'tradesperson', newEnquiryNotification(enquiry)));
    }
    await notify(trx, news, now);
    return readEnquiry(trx, id, caller.id, now);
  });
}

async function requireRoom(trx: Trx, customerId: string, now: Date): Promise<void> {
  const open = await trx
    .selectFrom('enquiries')
    .select('id')
    .distinct()
    .where((is) => is.and({ customerId, status: 'open' }))
    .where('lapsesAt', '>', now)
    .execute();
  if (open.length >= MAX_OPEN_ENQUIRIES) throw new ApiError('too_many_open_requests', { message: TOO_MANY });
}

/** Checks that the tradesperson can be asked, and makes the customer their client. */
async function introduce(trx: Trx, { caller, body, now }: Request, tradespersonId: string): Promise<Parties> {
  const refuse = (code: ErrorCode, message = ERROR_MESSAGES[code]): ApiError =>
    new ApiError(code, {
      message,
      fields: { [`tradespersonIds.${body.tradespersonIds.indexOf(tradespersonId)}`]: message },
    });
  const { clientId, baseLat, baseLon, serviceRadiusKm, ...parties } = await trx
    .selectFrom('profiles')
    .innerJoin('services', 'services.tradespersonId', 'profiles.userId')
    .leftJoin('clients', (join) =>
      join.on('clients.tradespersonId', '=', tradespersonId).on('clients.userId', '=', caller.id),
    )
    .select([
      'clients.id as clientId',
      'trades',
      'timezone',
      'currency',
      'baseLat',
      'baseLon',
      'serviceRadiusKm',
    ])
    .select([
      storedParty(caller.id).as('customer'),
      storedParty(tradespersonId).as('tradesperson'),
      areaOf(body).as('area'),
    ])
    .where('profiles.userId', '=', tradespersonId)
    .where(isBookableBy(tradespersonId, caller.id))
    .orderBy('services.seq')
    .limit(1)
    .executeTakeFirstOrThrow(() => refuse('not_found', NOT_BOOKABLE));
  // It may have happened while this request waited for its locks.
  if (parties.customer.deleted || parties.customer.suspended) throw new ApiError('forbidden');
  if (!serves({ baseLat, baseLon, serviceRadiusKm }, body)) throw refuse('outside_area');
  return {
    ...parties,
    base: { lat: baseLat, lon: baseLon },
    clientId: clientId ?? (await addCustomerAsClient(trx, caller.id, tradespersonId, now)),
  };
}
