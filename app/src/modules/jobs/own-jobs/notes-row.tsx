import { ownJobDetails } from '@tradesman/contract/api/own-jobs';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../data/use-schema-form';
import { ChangeRow } from '../../../editing/change-row';
import { SaveSheet } from '../../../editing/save-sheet';
import { dotted } from '../../../text/formats';
import { FormTextField } from '../../../ui/form-fields';
import { ListRow } from '../../../ui/list-row';

const notesForm = ownJobDetails.pick({ description: true, flat: true, accessNotes: true });

interface Notes {
  description: string;
  flat: string | null;
  accessNotes: string | null;
}

interface NotesRowProps {
  notes: Notes;
  onChange: (notes: Notes) => void;
}

export function NotesRow({ notes, onChange }: NotesRowProps): ReactNode {
  const { t } = useTranslation('ownJobs', { keyPrefix: 'notes' });
  const [editing, setEditing] = useState(false);
  const row = { icon: FileText, onPress: () => setEditing(true) };
  const noted = dotted(notes.description, notes.flat, notes.accessNotes);
  return (
    <>
      {noted ? (
        <ChangeRow {...row} title={t('title')} detail={noted} />
      ) : (
        <ListRow {...row} title={t('add')} />
      )}
      {editing && <NotesSheet notes={notes} onChange={onChange} onClose={() => setEditing(false)} />}
    </>
  );
}

function NotesSheet({ notes, onChange, onClose }: NotesRowProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['ownJobs', 'account']);
  const { control, formState, submitTo } = useSchemaForm(notesForm, notes);
  const submit = submitTo(async ({ description, flat, accessNotes }) => {
    onChange({ description: description ?? '', flat: flat || null, accessNotes: accessNotes || null });
    onClose();
  });
  return (
    <SaveSheet
      title={t('notes.title')}
      saveLabel={t('done')}
      formState={formState}
      onSave={submit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="description"
        label={t('notes.description')}
        multiline
        autoFocus
      />
      <FormTextField control={control} name="flat" label={t('account:addresses.flat')} autoComplete="off" />
      <FormTextField
        control={control}
        name="accessNotes"
        label={t('account:addresses.accessNotes')}
        multiline
        lines={2}
      />
    </SaveSheet>
  );
}
