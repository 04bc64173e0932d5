import type { ReactNode } from 'react';
import { FormSheet } from '../../ui/form-sheet';
import { SaveButton, type SavingState } from './save-button';

interface SaveSheetProps {
  title: string;
  formState: SavingState;
  saveLabel?: string;
  danger?: boolean;
  disabled?: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function SaveSheet(props: SaveSheetProps): ReactNode {
  const { formState, saveLabel, danger, disabled, onSave, ...sheet } = props;
  return (
    <FormSheet
      visible
      unsaved={formState.isDirty}
      footer={
        <SaveButton
          formState={formState}
          label={saveLabel}
          danger={danger}
          disabled={disabled}
          onPress={onSave}
        />
      }
      {...sheet}
    />
  );
}
