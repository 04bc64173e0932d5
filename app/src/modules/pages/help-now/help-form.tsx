import { enquiriesApi } from '@tradesman/contract/api/enquiries';
import type { Position } from '@tradesman/contract/rules/distance';
import { TRADES, type Trade } from '@tradesman/contract/rules/trades';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useOnCallNear } from '../../../data/on-call';
import { useUserIfAny } from '../../../data/session';
import { useSchemaForm } from '../../../data/use-schema-form';
import { dotted, useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { ChoiceChips } from '../../../ui/choice-chips';
import { FormTextField } from '../../../ui/form-fields';
import { LeaveGuard } from '../../../ui/leave-guard';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { showToast } from '../../../ui/toast';
import { useDebounced } from '../../../ui/use-debounced';
import { useSendEnquiry } from '../../jobs/enquiries/use-send-enquiry';
import { tradeChoices } from '../../people/trade-choices';
import { SafetyAdvice } from '../../places/safety/safety-advice';
import { jobForm, toJobRequest, type JobValues } from '../booking-calendar/booking-values';
import { JobAddress } from '../booking-calendar/job-address';
import { PhoneField } from '../booking-calendar/job-fields';
import { useAskForAccount, useSendOnResuming, type Resumed } from '../booking-calendar/use-guest-request';
import { useJobPreparation } from '../booking-calendar/use-job-preparation';
import { CallUnderWay } from './call-under-way';
import { EarliestSlots } from './earliest-slots';
import { Meanwhile } from './meanwhile';
import { PeopleOnCall } from './people-on-call';
import { useChosenPeople } from './use-chosen-people';
import { useDescribedTrade } from './use-described-trade';

const LIKELIEST_FIRST = [...new Set<Trade>(['plumber', 'locksmith', 'electrician', ...TRADES])];

const helpForm = jobForm.extend({ description: enquiriesApi.send.body.shape.description });

export interface GuestCall {
  values: JobValues;
  trade: Trade | undefined;
  tradespersonIds: string[];
}

interface HelpFormProps {
  firstValues: Partial<JobValues>;
  firstTrade: Trade | undefined;
  resumed: Resumed<GuestCall> | null;
  /** Where to look for people until the job has an address. */
  searched: Position | undefined;
  askedBefore: string[];
  preferredId: string | undefined;
}

export function HelpForm({
  firstValues,
  firstTrade,
  resumed,
  searched,
  askedBefore,
  preferredId,
}: HelpFormProps): ReactNode {
  const { t } = useTranslation(['helpNow', 'bookings']);
  const formats = useFormats();
  const online = useOnline();
  const user = useUserIfAny();
  const askForAccount = useAskForAccount<GuestCall>('/help');
  const { asksForPhone, prepare } = useJobPreparation(resumed?.values.phone);
  const enquiry = useSendEnquiry();

  const { control, formState, submitTo, clearErrors } = useSchemaForm(
    helpForm,
    resumed?.values ?? firstValues,
  );
  const { errors, dirtyFields, isSubmitted, isSubmitting } = formState;
  const [address, description] = useWatch({ control, name: ['address', 'description'] });
  const near: Position | undefined = address ?? searched;

  const [pickedTrade, pickTrade] = useState(firstTrade);
  const describedTrade = useDescribedTrade(useDebounced(pickedTrade ? '' : description), near);
  const trade = pickedTrade ?? describedTrade;
  const onCall = useOnCallNear(near, trade);
  const isNobody = onCall.data?.items.length === 0;
  const [chosen, choose] = useChosenPeople(
    (trade && onCall.data?.items) ?? [],
    [trade, near?.lat, near?.lon].join(),
    {
      askedBefore,
      preferredId,
      chosenAsGuest: resumed?.tradespersonIds,
    },
  );
  const chosenIds = chosen.map(({ id }) => id);

  const sendTo = (tradespersonIds: string[]): void =>
    submitTo(async (values) => {
      if (tradespersonIds.length === 0) return;
      const summary = dotted(t('title'), ...chosen.map(({ displayName }) => displayName));
      if (!user) return askForAccount({ values, trade, tradespersonIds }, summary);
      const job = toJobRequest({ ...values, photoUrls: await prepare(values) });
      const { jobs } = await enquiry.mutateAsync({ body: { ...job, tradespersonIds, urgent: true } });
      const count = tradespersonIds.length - jobs.length;
      if (count > 0) showToast('info', t('ask.passedOver', { count }));
    })();

  useSendOnResuming(resumed, () => resumed && sendTo(resumed.tradespersonIds));

  // A refusal may have been of the people chosen. It outlasts their leaving the list, which it explains.
  const firstChosen = chosenIds[0];
  useEffect(() => {
    if (firstChosen) clearErrors('root');
  }, [clearErrors, firstChosen]);

  const unchosen =
    isSubmitted &&
    !onCall.isLoading &&
    chosen.length === 0 &&
    t(trade ? 'ask.chooseSomeone' : 'ask.chooseTrade');
  const problem = errors.root?.message ?? (errors.address ? t('bookings:address.needed') : unchosen);
  const footer = isNobody ? (
    <Banner announce tone="waiting" message={t('ask.nobody')} />
  ) : (
    <>
      <Banner tone="danger" message={problem} />
      {!problem && (
        <Text variant="small" color="muted">
          {t('ask.expect')}
        </Text>
      )}
      <Button
        label={chosen.length > 1 ? t('ask.sendToSeveral', { people: chosen.length }) : t('ask.send')}
        busy={isSubmitting || enquiry.isSuccess}
        disabled={!online || onCall.isLoading}
        onPress={() => sendTo(chosenIds)}
      />
    </>
  );

  return (
    <Screen back title={t('title')} footer={footer} onRefresh={near && onCall.refetch}>
      {!isSubmitting && !enquiry.isSuccess && <CallUnderWay />}
      <ChoiceChips
        hideLabel
        layout="scroll"
        label={t('ask.trade')}
        options={tradeChoices(formats, LIKELIEST_FIRST)}
        value={trade}
        onChange={pickTrade}
      />
      <FormTextField
        multiline
        lines={2}
        control={control}
        name="description"
        label={t('ask.what')}
        placeholder={t('ask.example')}
      />
      <SafetyAdvice text={description} position={near} />
      <Meanwhile trade={trade} description={description} />
      <JobAddress control={control} />
      {!isNobody && <PeopleOnCall query={trade && near && onCall} value={chosenIds} onChange={choose} />}
      {near && (isNobody || askedBefore.length > 0) && (
        <EarliestSlots near={near} address={address} trade={trade} description={description} />
      )}
      {asksForPhone && !isNobody && <PhoneField control={control} />}
      <LeaveGuard when={!enquiry.isSuccess && !isNobody && !!(dirtyFields.description || resumed)} />
    </Screen>
  );
}
