import type { Translated } from '@tradesman/contract/text/language';
import type { Db } from '../../db/schema';
import type { StoredJob } from '../jobs/read-jobs';

const QUOTED_WORK: Translated = { en: 'Quoted work', fr: 'Travaux sur devis' };

/** What a review says that the job was. A quote's title is between the two parties, and may name the customer or their street. */
export async function publicNameOf(db: Db, job: StoredJob): Promise<string> {
  const { jobId, quoted, serviceId, serviceName, tradesperson } = job;
  if (!quoted) return serviceName;
  const retitling = db
    .selectFrom('quotes')
    .select('id')
    .where((is) => is.and({ jobId, status: 'accepted' }))
    .where('title', 'is not', null);
  const { wasRetitled, service } = await db
    .selectNoFrom((eb) => [
      eb.exists(retitling).as('wasRetitled'),
      eb.selectFrom('services').select('name').where('id', '=', serviceId).as('service'),
    ])
    .executeTakeFirstOrThrow();
  return serviceId && !wasRetitled ? serviceName : (service ?? QUOTED_WORK[tradesperson.language]);
}
