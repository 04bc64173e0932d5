import type { ReactNode } from 'react';
import { Sheet } from '../ui/sheet';
import { useCloseGuard } from '../ui/use-close-guard';
import { SaveButton, type SavingState } from './save-button';

interface SaveSheetProps {
  title: string;
  formState: SavingState;
  saveLabel?: string;
  danger?: boolean;
  disabled?: boolean;
  tall?: boolean;
  /** Stays in view above the button. */
  notice?: ReactNode;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function SaveSheet(props: SaveSheetProps): ReactNode {
  const { title, tall, formState, saveLabel, danger, disabled, notice, onSave, onClose, children } = props;
  const guard = useCloseGuard(formState.isDirty, onClose);
  return (
    <Sheet
      title={title}
      tall={tall}
      onClose={guard.close}
      footer={
        <>
          {notice}
          <SaveButton
            formState={formState}
            label={saveLabel}
            danger={danger}
            disabled={disabled}
            onPress={onSave}
          />
        </>
      }
    >
      {children}
      {guard.question}
    </Sheet>
  );
}
