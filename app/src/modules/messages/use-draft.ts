import type { Message } from '@tradesman/contract/api/messages';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../data/session';

type Outgoing = Pick<Message, 'id' | 'text'>;

interface Draft {
  text: string;
  change: (text: string) => void;
  /** Gives the text an id, which it keeps until it is known to have arrived. */
  toMessage: () => Outgoing;
  /** Leaves whatever was typed after it while it was on its way. It works after the screen has closed, too. */
  removeSent: (sent: Pick<Message, 'id'>) => void;
}

/**
 * The message being typed. It is kept on the device, so that leaving the screen loses nothing. If its reply was lost,
 * it leaves the box as soon as the conversation shows it.
 */
export function useDraft(bookingId: string, conversation: Message[]): Draft {
  const { storage } = useAccount();
  const textKey = `draft.${bookingId}`;
  const outgoingKey = `outgoing.${bookingId}`;
  const [text, setText] = useState('');
  const latest = useRef('');
  const outgoing = useRef<Outgoing>(null);

  useEffect(() => {
    void Promise.all([storage.getItem(textKey), storage.getItem(outgoingKey)]).then(([kept, sent]) => {
      outgoing.current ??= JSON.parse(sent ?? 'null') as Outgoing | null;
      setText((latest.current ||= kept ?? ''));
    });
  }, [textKey, outgoingKey, storage]);

  function change(typed: string): void {
    latest.current = typed;
    setText(typed);
    void (typed ? storage.setItem(textKey, typed) : storage.removeItem(textKey));
  }

  function toMessage(): Outgoing {
    if (outgoing.current?.text !== text.trim()) outgoing.current = { id: randomUUID(), text: text.trim() };
    void storage.setItem(outgoingKey, JSON.stringify(outgoing.current));
    return outgoing.current;
  }

  function removeSent({ id }: Pick<Message, 'id'>): void {
    if (outgoing.current?.id !== id) return;
    change(latest.current.replace(outgoing.current.text, '').trimStart());
    outgoing.current = null;
    void storage.removeItem(outgoingKey);
  }

  useEffect(() => conversation.forEach(removeSent));

  return { text, change, toMessage, removeSent };
}
