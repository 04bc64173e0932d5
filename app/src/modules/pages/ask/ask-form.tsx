import { enquiriesApi } from '@tradesman/contract/api/enquiries';
import type { Position } from '@tradesman/contract/rules/distance';
import type { Trade } from '@tradesman/contract/rules/trades';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useOnline } from '../../../data/connection';
import { useUserIfAny } from '../../../data/session';
import { useSchemaForm } from '../../../data/use-schema-form';
import { dotted } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { LeaveGuard } from '../../../ui/leave-guard';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useJustUncovered } from '../../../ui/use-just-uncovered';
import { useSendEnquiry } from '../../jobs/enquiries/use-send-enquiry';
import { jobControlOf, jobForm, toJobRequest } from '../booking-calendar/booking-values';
import { JobFields } from '../booking-calendar/job-fields';
import { useAskForAccount, useSendOnResuming, type Resumed } from '../booking-calendar/use-guest-request';
import { useJobPreparation } from '../booking-calendar/use-job-preparation';
import { PeopleField } from './people-field';
import { useAskedPeople } from './use-asked-people';

const enquiryForm = jobForm.extend({ tradespersonIds: enquiriesApi.send.body.shape.tradespersonIds });
type EnquiryValues = z.output<typeof enquiryForm>;

export interface GuestEnquiry {
  values: EnquiryValues;
}

interface AskFormProps {
  firstValues: Partial<EnquiryValues>;
  resumed: Resumed<GuestEnquiry> | null;
  /** Where to look for people until the job has an address. */
  searched: Position | null;
  trade: Trade | undefined;
  onBack: () => void;
}

export function AskForm({ firstValues, resumed, searched, trade, onBack }: AskFormProps): ReactNode {
  const { t } = useTranslation(['enquiries', 'bookings']);
  const online = useOnline();
  const isSettling = useJustUncovered();
  const user = useUserIfAny();
  const askForAccount = useAskForAccount<GuestEnquiry>('/ask');
  const { asksForPhone, prepare } = useJobPreparation(resumed?.values.phone);
  const [uploading, setUploading] = useState(false);
  const { control, formState, submitTo, setValue, clearErrors } = useSchemaForm(
    enquiryForm,
    resumed?.values ?? firstValues,
  );
  const { errors, dirtyFields, isSubmitting } = formState;
  const address = useWatch({ control, name: 'address' });
  const { field: ids } = useController({ control, name: 'tradespersonIds' });
  const people = useAskedPeople(ids.value, address);
  const enquiry = useSendEnquiry();

  const send = submitTo(async (values) => {
    if (!user) return askForAccount({ values }, dotted(...people.map(({ name }) => name)));
    const photoUrls = await prepare(values);
    setValue('photoUrls', photoUrls);
    await enquiry.mutateAsync({ body: toJobRequest({ ...values, photoUrls }) });
  });

  useSendOnResuming(resumed, send);
  // A person may have been refused because of the address.
  useEffect(() => clearErrors('tradespersonIds'), [clearErrors, address?.lat, address?.lon]);
  const obstacles = people.flatMap(({ name, obstacle }, index) => {
    const cause = obstacle ?? errors.tradespersonIds?.[index]?.message;
    return cause ? `${t('ask.cannotAsk', { name })} ${cause}` : [];
  });
  const nobody = errors.tradespersonIds && people.length === 0 ? t('ask.nobody') : undefined;
  const problem =
    obstacles[0] ?? errors.root?.message ?? nobody ?? (errors.address && t('bookings:address.needed'));
  const footer = (
    <>
      <Banner tone="danger" message={problem} />
      {!problem && (
        <Text variant="small" color="muted">
          {t('ask.expect')}
        </Text>
      )}
      <Button
        label={t('ask.send', { count: people.length || 1 })}
        busy={isSubmitting || enquiry.isSuccess}
        disabled={!online || isSettling || uploading || people.some(({ obstacle }) => obstacle)}
        onPress={send}
      />
    </>
  );
  return (
    <Screen back={onBack} title={t('ask.title')} footer={footer}>
      <PeopleField people={people} near={address ?? searched} trade={trade} onChange={ids.onChange} />
      <JobFields control={jobControlOf(control)} asksForPhone={asksForPhone} onUploading={setUploading} />
      <LeaveGuard
        when={!enquiry.isSuccess && !!(dirtyFields.description || dirtyFields.photoUrls || resumed)}
      />
    </Screen>
  );
}
