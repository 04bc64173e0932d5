import type { Message } from '@tradesman/contract/api/messages';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../data/session';

type Contents = Pick<Message, 'text' | 'photoUrls'>;
type Outgoing = Pick<Message, 'id' | 'text'> & Partial<Contents>;

interface Draft extends Contents {
  change: (changes: Partial<Contents>) => void;
  /** Gives the draft an id, which it keeps until it is known to have arrived. */
  toMessage: () => Outgoing;
  /** Leaves whatever was added while it was on its way. It works after the screen has closed, too. */
  removeSent: (sent: Pick<Message, 'id'>) => void;
}

const EMPTY: Contents = { text: '', photoUrls: [] };

/**
 * The message being written. It is kept on the device, so that leaving the screen loses nothing. If its reply was lost,
 * it leaves the box as soon as the conversation shows it.
 */
export function useDraft(jobId: string, conversation: Message[]): Draft {
  const { storage } = useAccount();
  const [contents, setContents] = useState(EMPTY);
  const latest = useRef(EMPTY);
  const outgoing = useRef<Outgoing>(null);

  useEffect(() => {
    const reads = ['draft', 'draftPhotos', 'outgoing'].map((part) => storage.getItem(`${part}.${jobId}`));
    void Promise.all(reads).then(([text, photoUrls, sent]) => {
      outgoing.current ??= JSON.parse(sent ?? 'null') as Outgoing | null;
      latest.current = { text: latest.current.text || (text ?? ''), photoUrls: photoUrls?.split(' ') ?? [] };
      setContents(latest.current);
    });
  }, [jobId, storage]);

  function keep(part: string, value: string): void {
    const key = `${part}.${jobId}`;
    // A full disk must not stop the message.
    (value ? storage.setItem(key, value) : storage.removeItem(key)).catch(() => {});
  }

  function change(changes: Partial<Contents>): void {
    latest.current = { ...latest.current, ...changes };
    setContents(latest.current);
    if (changes.text !== undefined) keep('draft', changes.text);
    if (changes.photoUrls) keep('draftPhotos', changes.photoUrls.join(' '));
  }

  function toMessage(): Outgoing {
    const { photoUrls } = contents;
    const text = contents.text.trim();
    if (outgoing.current?.text !== text || outgoing.current.photoUrls?.join() !== photoUrls.join())
      outgoing.current = { id: randomUUID(), text, photoUrls };
    keep('outgoing', JSON.stringify(outgoing.current));
    return outgoing.current;
  }

  function removeSent({ id }: Pick<Message, 'id'>): void {
    const sent = outgoing.current;
    if (sent?.id !== id) return;
    change({
      text: latest.current.text.replace(sent.text, '').trimStart(),
      photoUrls: latest.current.photoUrls.filter((url) => !sent.photoUrls?.includes(url)),
    });
    outgoing.current = null;
    keep('outgoing', '');
  }

  useEffect(() => conversation.forEach(removeSent));

  return { ...contents, change, toMessage, removeSent };
}
