import type { Job } from '@tradesman/contract/api/jobs';
import { positionOf } from '@tradesman/contract/rules/job-position';
import { otherParty } from '@tradesman/contract/rules/transitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { stageOf } from '../../jobs/quotes/job-stage';
import { SafetyAdvice } from '../../places/safety/safety-advice';

/** Says where the job stands and what comes next. An open quote speaks for itself. */
export function StageBanner({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['enquiries', 'bookings']);
  const formats = useFormats();
  const { role } = useUser();
  const { enquiry, agreedPrice, currency } = job;
  const stage = stageOf(job);
  const agreed =
    agreedPrice === null
      ? undefined
      : t('bookings:priceAgreed', { price: formats.money(agreedPrice, currency) });
  if (stage === 'quoted' || stage === 'visitOffered' || stage === 'newDates') return null;
  if (stage === 'agreed') return <Banner announce tone="good" message={agreed} />;

  const sayLapse = enquiry?.urgent ? formats.dateAndTime : formats.shortDate;
  const sentence = t(`${role}.${stage}`, {
    name: job[otherParty(role)].displayName,
    until: enquiry ? sayLapse(enquiry.localLapsesAt) : '',
  });
  if (stage === 'awaitsDates') return <Banner announce tone="good" title={agreed} message={sentence} />;
  if (enquiry?.reason) return <Banner announce tone="muted" title={sentence} message={enquiry.reason} />;
  const isOpen = enquiry?.status === 'open';
  return (
    <>
      {isOpen && role === 'customer' && <SafetyAdvice text={job.description} position={positionOf(job)} />}
      <Banner announce tone={isOpen ? 'primary' : 'muted'} message={sentence} />
    </>
  );
}
