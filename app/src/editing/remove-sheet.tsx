import type { ComponentProps, ReactNode } from 'react';
import { ConfirmSheet } from '../ui/confirm-sheet';

export interface RemoveSheetProps extends Omit<ComponentProps<typeof ConfirmSheet>, 'busy' | 'error'> {
  removal: { isPending: boolean; error: Error | null; reset: () => void };
}

export function RemoveSheet({ removal, onClose, ...sheet }: RemoveSheetProps): ReactNode {
  function close(): void {
    // Or the sheet would open next time on this try's failure.
    if (removal.error) removal.reset();
    onClose();
  }
  return (
    <ConfirmSheet danger {...sheet} busy={removal.isPending} error={removal.error?.message} onClose={close} />
  );
}
