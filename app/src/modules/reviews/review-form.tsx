import type { Booking } from '@tradesman/contract/api/bookings';
import { MAX_REVIEW_LENGTH, reviewsApi } from '@tradesman/contract/api/reviews';
import { authorName } from '@tradesman/contract/rules/reviews';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../data/connection';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { dotted, useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { bindToForm, FormTextField } from '../../ui/form-fields';
import { LeaveGuard } from '../../ui/leave-guard';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Stack } from '../../ui/stack';
import { StarsInput } from '../../ui/stars-input';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { PersonAvatar } from '../photos/person-avatar';
import { BookingReview } from './booking-review';

const FormStars = bindToForm(StarsInput);

export function ReviewForm({ booking, onDone }: { booking: Booking; onDone: () => void }): ReactNode {
  const { t } = useTranslation('reviews');
  const formats = useFormats();
  const online = useOnline();
  const leaveReview = useSend(reviewsApi.create, SHOWS_OWN_ERRORS);
  const { control, formState, submitTo } = useSchemaForm(reviewsApi.create.body, {
    bookingId: booking.id,
    stars: 0,
    comment: '',
  });
  const { dirtyFields, isSubmitting, isSubmitSuccessful, errors } = formState;
  const { displayName, photoUrl } = booking.tradesperson;

  const submit = submitTo(async (body) => {
    await leaveReview.mutateAsync({ body });
    showToast('success', t('form.thanks'));
    onDone();
  });

  return (
    <Screen
      back
      title={t('form.title')}
      footer={
        <>
          <Banner tone="danger" message={errors.root?.message} />
          <Button label={t('form.submit')} busy={isSubmitting} disabled={!online} onPress={submit} />
        </>
      }
    >
      <Card divided>
        <ListRow
          leading={<PersonAvatar name={displayName} photoUrl={photoUrl} size="small" />}
          title={displayName}
          detail={dotted(booking.serviceName, formats.shortDate(booking.localStart))}
        />
        <Stack gap={1} padY={4}>
          <Text variant="heading" align="center">
            {t('form.question')}
          </Text>
          <FormStars control={control} name="stars" label={t('form.rating')} hideLabel />
        </Stack>
      </Card>
      <FormTextField
        control={control}
        name="comment"
        label={t('form.comment')}
        placeholder={t('form.prompt')}
        hint={t('form.limit', { max: MAX_REVIEW_LENGTH })}
        multiline
        lines={5}
      />
      {booking.reviewed && <BookingReview booking={booking} hint={t('form.replaces')} />}
      <Banner
        icon={Eye}
        message={t('form.shownAs', { name: authorName(booking.customer.displayName, formats.language) })}
      />
      <LeaveGuard when={!!dirtyFields.comment && !isSubmitting && !isSubmitSuccessful} />
    </Screen>
  );
}
