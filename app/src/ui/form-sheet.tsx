import { type ReactNode, useState } from 'react';
import { DiscardSheet } from './discard-sheet';
import { Sheet, type SheetProps } from './sheet';

/** A sheet that asks before it is closed with unsaved changes. */
export function FormSheet({
  unsaved,
  onClose,
  children,
  ...sheet
}: SheetProps & { unsaved: boolean }): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet {...sheet} onClose={unsaved ? () => setAsking(true) : onClose}>
      {children}
      {asking && <DiscardSheet onDiscard={onClose} onClose={() => setAsking(false)} />}
    </Sheet>
  );
}
