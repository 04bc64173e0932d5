import type { Job } from '@tradesman/contract/api/jobs';
import { quotesApi, type UsualPrices } from '@tradesman/contract/api/quotes';
import { isOwnJob } from '@tradesman/contract/rules/booking-state';
import { sumOf, totalsOf } from '@tradesman/contract/rules/totals';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOwnToday } from '../../../data/diary';
import { useJob } from '../../../data/jobs';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { useLikelyCurrency } from '../../../editing/currency-field';
import { EditorLoader } from '../../../editing/editor-loader';
import { WithDraft, type FormDraft } from '../../../editing/with-draft';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { FormRadioGroup, FormSwitchRow, FormTextField } from '../../../ui/form-fields';
import { LinesEditor } from '../lines/lines-editor';
import { blankLines, readLines } from '../lines/typed-lines';
import { usePricedLines } from '../lines/use-priced-lines';
import { WithUsualPrices } from '../lines/with-usual-prices';
import { ResultingTotal } from '../quotes/quote-terms';
import { FormLastDayField } from './last-day-field';
import { OfferFrame } from './offer-frame';
import { draftOf, firstQuote, quoteForm, type TypedQuote } from './quote-values';

export function QuoteScreen(): ReactNode {
  const { t } = useTranslation('quotes');
  const job = useJob(useLocalSearchParams<{ id: string }>().id);

  const title = t('kind.quote');
  return (
    <WithUsualPrices title={title}>
      {({ latest }) => (
        <EditorLoader title={title} query={job}>
          {(loaded) => (
            <WithDraft<TypedQuote> {...draftOf(loaded, 'quote')}>
              {(draft) => <QuoteForm job={loaded} latest={latest} draft={draft} />}
            </WithDraft>
          )}
        </EditorLoader>
      )}
    </WithUsualPrices>
  );
}

interface QuoteFormProps {
  job: Job;
  latest: UsualPrices['latest'];
  draft: FormDraft<TypedQuote>;
}

function QuoteForm({ job, latest, draft }: QuoteFormProps): ReactNode {
  const { t } = useTranslation('quotes');
  const formats = useFormats();
  const { language } = formats;
  const today = useOwnToday();
  const likelyCurrency = useLikelyCurrency(job.currency, latest?.currency);
  const [fresh] = useState(() =>
    firstQuote(job, blankLines(likelyCurrency, latest, language), today, language),
  );
  const nameOf = ({ effect }: Pick<TypedQuote, 'effect'>): string =>
    t(effect === 'adds' ? 'kind.extra' : 'form.asDescribed');
  const form = useSchemaForm(quoteForm(language, nameOf), draft.left ?? fresh);
  const quote = useSend(quotesApi.send, SHOWS_OWN_ERRORS);

  const { control } = form;
  const [effect, times] = useWatch({ control, name: ['effect', 'times'] });
  const { agreedPrice, enquiry } = job;
  const isAsked = enquiry?.status === 'open';
  const couldBeALook = isAsked && times.length === 1;

  function sendLabel(typed: TypedQuote): string {
    const { total } = totalsOf(readLines(typed, language).priced);
    return dotted(
      isOwnJob(job) ? t('form.saveQuote') : t('form.sendQuote'),
      total > 0 && formats.money(total, typed.currency),
    );
  }

  const price = (
    <>
      <LinesEditor onePriceName={nameOf({ effect })} />
      {agreedPrice !== null && (
        <>
          <FormRadioGroup
            control={control}
            name="effect"
            label={t('form.effect.label', { agreed: formats.money(agreedPrice, job.currency) })}
            options={(['adds', 'replaces'] as const).map((value) => ({
              value,
              label: t(`form.effect.${value}`),
            }))}
          />
          <LiveResult job={job} adds={effect === 'adds'} />
        </>
      )}
    </>
  );
  return (
    <FormProvider {...form}>
      <OfferFrame
        job={job}
        kind="quote"
        title={t('kind.quote')}
        datesHint={t(isAsked ? 'form.datesHint.quote' : 'form.datesHint.more')}
        sendLabel={sendLabel}
        fresh={fresh}
        draft={draft}
        isSent={quote.isSuccess}
        onSend={(visits) =>
          form.submitTo((terms) =>
            quote.mutateAsync({
              params: { id: job.id },
              body: { ...terms, visits, lookOnly: couldBeALook && terms.lookOnly },
            }),
          )()
        }
        price={price}
      >
        {couldBeALook && (
          <Card divided>
            <FormSwitchRow
              control={control}
              name="lookOnly"
              label={t('form.lookOnly')}
              hint={t('form.lookOnlyHint')}
            />
          </Card>
        )}
        <FormTextField control={control} name="title" label={t('form.title')} hint={t('form.titleHint')} />
        {!(isAsked && enquiry.urgent) && <FormLastDayField control={control} name="validUntil" />}
      </OfferFrame>
    </FormProvider>
  );
}

function LiveResult({ job, adds }: { job: Job; adds: boolean }): ReactNode {
  const priced = usePricedLines();
  const agreedTotal = sumOf([totalsOf(priced).total, adds ? (job.agreedPrice ?? 0) : 0]);
  return <ResultingTotal job={job} adds={adds} agreedTotal={agreedTotal} currency={priced.currency} />;
}
