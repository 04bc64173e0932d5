import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../data/session';

interface Draft {
  text: string;
  change: (text: string) => void;
  /** Leaves whatever was typed after it while it was on its way. It works after the screen has closed, too. */
  removeSent: (sent: string) => void;
}

/** The message being typed. It is kept on the device, so that leaving the screen loses nothing. */
export function useDraft(bookingId: string): Draft {
  const { storage } = useAccount();
  const key = `draft.${bookingId}`;
  const [text, setText] = useState('');
  const latest = useRef('');

  useEffect(() => {
    void storage.getItem(key).then((kept) => setText((latest.current ||= kept ?? '')));
  }, [key, storage]);

  function change(typed: string): void {
    latest.current = typed;
    setText(typed);
    void (typed ? storage.setItem(key, typed) : storage.removeItem(key));
  }
  return { text, change, removeSent: (sent) => change(latest.current.replace(sent, '').trimStart()) };
}
