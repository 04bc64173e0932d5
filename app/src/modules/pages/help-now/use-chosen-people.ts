import type { SearchResult } from '@tradesman/contract/api/search';
import { MAX_PEOPLE_ASKED } from '@tradesman/contract/rules/enquiries';
import { useState } from 'react';

interface Start {
  /** Those who have just been asked in vain are chosen only if there is nobody else. */
  askedBefore: string[];
  preferredId: string | undefined;
  chosenAsGuest: string[] | undefined;
}

/** The nearest three, until the customer chooses. Their choice lasts until the `subject` of the search changes. */
export function useChosenPeople(
  onCall: SearchResult[],
  subject: string,
  { askedBefore, preferredId, chosenAsGuest }: Start,
): [chosen: SearchResult[], choose: (ids: string[]) => void] {
  const [own, setOwn] = useState(chosenAsGuest && { subject, ids: chosenAsGuest });
  const untried = onCall
    .filter(({ id }) => !askedBefore.includes(id))
    .sort((a, b) => Number(b.id === preferredId) - Number(a.id === preferredId));
  const chosen =
    own?.subject === subject
      ? onCall.filter(({ id }) => own.ids.includes(id))
      : (untried.length > 0 ? untried : onCall).slice(0, MAX_PEOPLE_ASKED);
  return [chosen, (ids) => setOwn({ subject, ids })];
}
