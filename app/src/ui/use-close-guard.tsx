import { useState, type ReactNode } from 'react';
import { DiscardSheet } from './discard-sheet';

/** Has a sheet ask before it is closed with unsaved changes. Render `question` inside it. */
export function useCloseGuard(
  unsaved: boolean,
  onClose: () => void,
): { close: () => void; question: ReactNode } {
  const [asking, setAsking] = useState(false);
  return {
    close: unsaved ? () => setAsking(true) : onClose,
    question: asking && <DiscardSheet onDiscard={onClose} onClose={() => setAsking(false)} />,
  };
}
