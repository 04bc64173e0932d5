import {
  QUALIFICATION_KINDS,
  qualificationInput,
  qualificationsApi,
  type Qualification,
} from '@tradesman/contract/api/qualifications';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SHOWS_OWN_ERRORS, useSend } from '../../../data/use-endpoint';
import { useSchemaForm } from '../../../data/use-schema-form';
import { RemoveButton } from '../../../editing/remove-button';
import { SaveSheet } from '../../../editing/save-sheet';
import { Banner } from '../../../ui/banner';
import { FormChoiceChips, FormTextField } from '../../../ui/form-fields';
import { PhotoField } from '../../photos/photo-field';
import { FormExpiryField } from './expiry-field';

const BLANK = {
  kind: 'certificate',
  title: '',
  issuer: '',
  number: '',
  expiresOn: '',
  photoUrl: '',
} as const;

interface QualificationSheetProps {
  /** Left out to add one. */
  saved?: Qualification;
  onClose: () => void;
}

export function QualificationSheet({ saved, onClose }: QualificationSheetProps): ReactNode {
  const { t } = useTranslation('qualifications');
  const { control, formState, submitTo } = useSchemaForm(qualificationInput, saved ?? BLANK);
  const { field: photo, fieldState: photoState } = useController({ control, name: 'photoUrl' });
  const [uploading, setUploading] = useState(false);
  const thenClose = { ...SHOWS_OWN_ERRORS, onSuccess: onClose };
  const add = useSend(qualificationsApi.add, thenClose);
  const edit = useSend(qualificationsApi.edit, thenClose);
  const removal = useSend(qualificationsApi.remove, thenClose);
  const checked = saved?.status === 'checked';

  const submit = submitTo((body) =>
    saved ? edit.mutateAsync({ params: { id: saved.id }, body }) : add.mutateAsync({ body }),
  );

  return (
    <SaveSheet
      title={t(saved ? 'edit' : 'add')}
      onSave={submit}
      onClose={onClose}
      formState={formState}
      disabled={uploading}
    >
      <Banner tone="waiting" message={checked && t('editClearsCheck')} />
      <FormChoiceChips
        control={control}
        name="kind"
        label={t('kind')}
        options={QUALIFICATION_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <FormTextField control={control} name="title" label={t('name')} placeholder={t('namePlaceholder')} />
      <FormTextField control={control} name="issuer" label={t('issuer')} autoCapitalize="words" />
      <FormTextField
        control={control}
        name="number"
        label={t('number')}
        hint={t('private')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormExpiryField control={control} name="expiresOn" />
      <PhotoField
        label={t('photo')}
        max={1}
        value={photo.value ? [photo.value] : []}
        onChange={([url = '']) => photo.onChange(url)}
        onBusyChange={setUploading}
        error={photoState.error?.message}
      />
      {saved && (
        <RemoveButton
          question={t('removeTitle', { title: saved.title })}
          consequence={t('removeHint')}
          removal={removal}
          onConfirm={() => removal.mutate({ params: { id: saved.id } })}
        />
      )}
    </SaveSheet>
  );
}
