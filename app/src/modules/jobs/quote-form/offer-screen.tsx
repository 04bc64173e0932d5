import type { Job } from '@tradesman/contract/api/jobs';
import { quotesApi } from '@tradesman/contract/api/quotes';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOwnToday } from '../../../data/diary';
import { useJob } from '../../../data/jobs';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { EditorLoader } from '../../../editing/editor-loader';
import { WithDraft, type FormDraft } from '../../../editing/with-draft';
import { visitsWantedBy } from '../quotes/job-stage';
import { OfferFrame } from './offer-frame';
import { draftOf, firstOffer, offerForm, type TypedOffer } from './quote-values';

/** Visits at no change of price: one to look, the dates of an accepted quote, or a return. */
export function OfferScreen(): ReactNode {
  const job = useJob(useLocalSearchParams<{ id: string }>().id);
  return (
    <EditorLoader title="" query={job}>
      {(loaded) => (
        <WithDraft<TypedOffer> {...draftOf(loaded, 'offer')}>
          {(draft) => <OfferForm job={loaded} draft={draft} />}
        </WithDraft>
      )}
    </EditorLoader>
  );
}

function OfferForm({ job, draft }: { job: Job; draft: FormDraft<TypedOffer> }): ReactNode {
  const { t } = useTranslation(['quotes', 'enquiries']);
  const [fresh] = useState(firstOffer(job, 'offer', useOwnToday()));
  const form = useSchemaForm(offerForm, draft.left ?? fresh);
  const offer = useSend(quotesApi.offerVisits, SHOWS_OWN_ERRORS);
  // Decided once, so that what was written as a look is never sent as the job's dates.
  const [purpose] = useState(visitsWantedBy(job));
  return (
    <FormProvider {...form}>
      <OfferFrame
        job={job}
        kind="offer"
        title={t(`enquiries:offer.${purpose}`)}
        datesHint={t(`form.datesHint.${purpose}`)}
        sendLabel={() => (isOwnJob(job) ? t('form.saveOffer') : t('form.sendOffer'))}
        fresh={fresh}
        draft={draft}
        isSent={offer.isSuccess}
        onSend={(visits) =>
          form.submitTo(({ note }) =>
            offer.mutateAsync({
              params: { id: job.id },
              body: { visits, note, lookOnly: purpose === 'look' },
            }),
          )()
        }
      />
    </FormProvider>
  );
}
