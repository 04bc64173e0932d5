import type { Job } from '@tradesman/contract/api/jobs';
import type { Visit } from '@tradesman/contract/api/own-jobs';
import { positionOf } from '@tradesman/contract/rules/job-position';
import type { ComponentProps, ReactNode } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeptDraft } from '../../../editing/kept-draft';
import { SaveButton, withFirstFault } from '../../../editing/save-button';
import type { FormDraft } from '../../../editing/with-draft';
import { dotted } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { FormTextField } from '../../../ui/form-fields';
import { goBack } from '../../../ui/go-back';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useJustUncovered } from '../../../ui/use-just-uncovered';
import { useCheckedVisits } from '../../diary/use-checked-visits';
import { headlineOf, visitsWantedBy } from '../quotes/job-stage';
import { latestOf, type QuoteKind, type TypedOffer } from './quote-values';
import { VisitsEditor } from './visits-editor';

interface OfferFrameProps<Typed> {
  job: Job;
  kind: QuoteKind;
  title: string;
  datesHint: string;
  sendLabel: (typed: Typed) => string;
  /** What the form holds without a draft. */
  fresh: Typed;
  draft: FormDraft<Typed>;
  isSent: boolean;
  onSend: (visits: Visit[]) => void;
  /** Above the dates. */
  price?: ReactNode;
  /** Between the dates and the note. */
  children?: ReactNode;
}

/** What the forms for a quote and for an offer of visits share: the draft, the dates, the note and the button. */
export function OfferFrame<Typed extends TypedOffer>(props: OfferFrameProps<Typed>): ReactNode {
  const { job, kind, title, datesHint, sendLabel, fresh, draft, isSent, onSend, price, children } = props;
  const { t } = useTranslation('quotes', { keyPrefix: 'form' });
  const { control } = useFormContext<TypedOffer>();
  const { errors, isSubmitting } = useFormState({ control });
  const { field: times } = useController({ control, name: 'times' });
  const checked = useCheckedVisits(times.value, positionOf(job));
  const isSettling = useJustUncovered();

  const isOpen = kind === 'quote' ? job.takesQuotes : job.takesVisits;
  const isRefused = checked.checks.some(({ data }, index) => data?.refusal || checked.overlapsEarlier(index));
  const hasItsDates =
    checked.slots.length === times.value.length && (kind === 'quote' || times.value.length > 0);
  const footer = (
    <>
      <Banner tone="danger" message={isOpen ? isRefused && t('changeADate') : t('jobClosed')} />
      <SendButton
        formState={{ errors: withFirstFault(errors), isSubmitting: isSubmitting || isSent, isDirty: false }}
        labelFor={sendLabel}
        disabled={!isOpen || !hasItsDates || isSettling}
        onPress={() => onSend(checked.slots.map(({ start, end }) => ({ start, end })))}
      />
    </>
  );
  return (
    <Screen back title={title} footer={footer}>
      <Text color="muted" numberOfLines={3}>
        {dotted(job.customer.displayName, headlineOf(job))}
      </Text>
      <KeptDraft draft={draft} fresh={fresh} isSent={isSent} onSent={goBack} />
      <Banner
        tone="waiting"
        message={!isSent && latestOf(job, kind)?.status === 'open' && t(`replacesOpen.${kind}`)}
      />
      {price}
      <VisitsEditor
        job={job}
        hint={datesHint}
        offersWholeDays={kind === 'quote' || visitsWantedBy(job) !== 'look'}
        value={times.value}
        checked={checked}
        onChange={times.onChange}
      />
      {children}
      <FormTextField
        control={control}
        name="note"
        label={t('note')}
        placeholder={t(`noteExample.${kind}`)}
        multiline
        lines={2}
      />
    </Screen>
  );
}

/** Follows the form by itself, so that a keystroke does not draw the whole screen again. */
function SendButton<Typed extends TypedOffer>({
  labelFor,
  ...button
}: ComponentProps<typeof SaveButton> & { labelFor: (typed: Typed) => string }): ReactNode {
  const { control } = useFormContext<Typed>();
  return <SaveButton {...button} label={useWatch({ control, compute: labelFor })} />;
}
