import { reviewsApi, type Review } from '@tradesman/contract/api/reviews';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { FormTextField } from '../../ui/form-fields';
import { FormSheet } from '../../ui/form-sheet';
import { Notice } from '../../ui/notice';

export function ReplySheet({ review, onClose }: { review: Review; onClose: () => void }): ReactNode {
  const { t } = useTranslation('reviews');
  const reply = useSend(reviewsApi.reply, SHOWS_OWN_ERRORS);
  const removal = useSend(reviewsApi.reply, SHOWS_OWN_ERRORS);
  const [removing, setRemoving] = useState(false);
  const { control, formState, submitTo } = useSchemaForm(reviewsApi.reply.body, { text: review.reply ?? '' });
  const params = { id: review.id };

  return (
    <FormSheet
      visible
      unsaved={formState.isDirty}
      title={t('reply.title', { name: review.authorName })}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" message={formState.errors.root?.message} />
          <Button
            label={t('reply.publish')}
            busy={formState.isSubmitting}
            onPress={submitTo((body) => reply.mutateAsync({ params, body }).then(onClose))}
          />
          {!!review.reply && (
            <Button variant="quietDanger" label={t('reply.remove')} onPress={() => setRemoving(true)} />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('reply.yours')}
        hint={t('reply.hint')}
        multiline
        lines={4}
      />
      <ConfirmSheet
        visible={removing}
        danger
        title={t('reply.removeTitle')}
        confirmLabel={t('reply.remove')}
        busy={removal.isPending}
        error={removal.error?.message}
        onConfirm={() => removal.mutate({ params, body: { text: null } }, { onSuccess: onClose })}
        onClose={() => setRemoving(false)}
      />
    </FormSheet>
  );
}
