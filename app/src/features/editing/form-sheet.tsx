import { useState, type ReactNode } from 'react';
import { Sheet } from '../../ui/sheet';
import { DiscardSheet } from './discard-sheet';
import { SaveButton, type SavingState } from './save-button';

interface FormSheetProps {
  title: string;
  formState: SavingState;
  saveLabel?: string;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that is one form. It asks before a stray tap drops what was typed. */
export function FormSheet({
  title,
  formState,
  saveLabel,
  onSave,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      visible
      title={title}
      onClose={formState.isDirty ? () => setAsking(true) : onClose}
      footer={<SaveButton formState={formState} label={saveLabel} onPress={onSave} />}
    >
      {children}
      <DiscardSheet visible={asking} onConfirm={onClose} onClose={() => setAsking(false)} />
    </Sheet>
  );
}
