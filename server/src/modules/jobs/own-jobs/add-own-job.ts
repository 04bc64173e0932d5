import type { Job } from '@tradesman/contract/api/jobs';
import type { ownJobsApi } from '@tradesman/contract/api/own-jobs';
import { NO_CURRENCY } from '@tradesman/contract/rules/money';
import { changeDiary } from '../../../db/change-diary';
import { notFound } from '../../../http/api-error';
import { createOnce } from '../../../http/create-once';
import { lockCaller } from '../../../http/lock-caller';
import type { Call } from '../../../http/route';
import { requireClient } from '../../people/clients/clients';
import { listServices } from '../../people/tradespeople/services';
import { zoneNameOf } from '../../people/tradespeople/zone-of';
import { addJob } from '../add-job';
import { storedContact } from '../describe-job';
import { clientAsParty, storedParty } from '../read-jobs';
import { findWholeJob, readWholeJob } from '../read-whole-job';
import { NO_DETAILS, withDetails } from './own-job-details';
import { addOwnVisits } from './own-visits';

export const addOwnJob = createOnce(insertOwnJob, ({ db, newId, caller, now }) =>
  findWholeJob(db, newId, caller, now),
);

function insertOwnJob(call: Call<typeof ownJobsApi.add>): Promise<Job> {
  const { caller, body, newId: jobId, now } = call;
  const { clientId, serviceId = null } = body;
  return changeDiary(call, caller.id, async (trx) => {
    await lockCaller(trx, caller);
    await requireClient(trx, caller.id, clientId);
    const services = await listServices(trx, caller.id);
    const service = services.find(({ id }) => id === serviceId);
    if (serviceId && !service) throw notFound();

    const { trades, ...known } = await trx
      .selectNoFrom([
        clientAsParty(clientId).as('customer'),
        storedParty(caller.id).as('tradesperson'),
        zoneNameOf(caller.id).as('timezone'),
        trx.selectFrom('profiles').select('trades').where('userId', '=', caller.id).as('trades'),
      ])
      .executeTakeFirstOrThrow();
    const terms = {
      serviceId,
      priceFrom: service?.priceFrom ?? null,
      agreedPrice: null,
      urgentRates: null,
      currency: (service ?? services[0])?.currency ?? NO_CURRENCY,
    };
    const details = {
      ...withDetails(NO_DETAILS, body),
      ...storedContact(body),
      trades: trades ?? [],
      photoIds: [],
      area: null,
    };
    const job = await addJob(trx, { ...known, ...terms, ...details, jobId, clientId, base: null }, now);
    await addOwnVisits(trx, job, body.visits, now);
    return readWholeJob(trx, jobId, caller, now);
  });
}
