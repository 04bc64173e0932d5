import type { ReactNode } from 'react';
import { FormSheet } from '../../ui/form-sheet';
import { SaveButton, type SavingState } from './save-button';

interface SaveSheetProps {
  title: string;
  formState: SavingState;
  saveLabel?: string;
  disabled?: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function SaveSheet({ formState, saveLabel, disabled, onSave, ...sheet }: SaveSheetProps): ReactNode {
  return (
    <FormSheet
      visible
      unsaved={formState.isDirty}
      footer={<SaveButton formState={formState} label={saveLabel} disabled={disabled} onPress={onSave} />}
      {...sheet}
    />
  );
}
