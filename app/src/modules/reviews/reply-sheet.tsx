import { reviewsApi, type Review } from '@tradesman/contract/api/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../data/use-endpoint';
import { useSchemaForm } from '../../data/use-schema-form';
import { RemoveButton } from '../../editing/remove-button';
import { SaveSheet } from '../../editing/save-sheet';
import { FormTextField } from '../../ui/form-fields';

export function ReplySheet({ review, onClose }: { review: Review; onClose: () => void }): ReactNode {
  const { t } = useTranslation('reviews');
  const reply = useSend(reviewsApi.reply, SHOWS_OWN_ERRORS);
  const removal = useSend(reviewsApi.reply, SHOWS_OWN_ERRORS);
  const { control, formState, submitTo } = useSchemaForm(reviewsApi.reply.body, { text: review.reply ?? '' });
  const params = { id: review.id };

  return (
    <SaveSheet
      title={t('reply.title', { name: review.authorName })}
      formState={formState}
      saveLabel={t('reply.publish')}
      onSave={submitTo((body) => reply.mutateAsync({ params, body }).then(onClose))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label={t('reply.yours')}
        hint={t('reply.hint')}
        multiline
        lines={4}
      />
      {!!review.reply && (
        <RemoveButton
          label={t('reply.remove')}
          question={t('reply.removeTitle')}
          removal={removal}
          onConfirm={() => removal.mutate({ params, body: { text: null } }, { onSuccess: onClose })}
        />
      )}
    </SaveSheet>
  );
}
