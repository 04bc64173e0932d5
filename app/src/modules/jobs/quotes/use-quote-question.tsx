import { useState, type ReactNode } from 'react';
import { AnswerSheet, NewDatesSheet, type QuoteAnswer } from './answer-sheet';
import type { QuoteProps } from './quote-terms';

/** The job and the quote are as they were at the tap, so nobody confirms terms that arrived afterwards. */
export type Ask = (question: QuoteProps & { answer: QuoteAnswer | 'newDates' }) => void;

/** Render `question` where it outlasts the quote's buttons, since it shows the result for a moment. */
export function useQuoteQuestion(): { ask: Ask; question: ReactNode } {
  const [asked, ask] = useState<Parameters<Ask>[0]>();
  if (!asked) return { ask, question: null };
  const { answer, ...about } = asked;
  const sheet = { ...about, onClose: () => ask(undefined) };
  return {
    ask,
    question:
      answer === 'newDates' ? <NewDatesSheet {...sheet} /> : <AnswerSheet {...sheet} answer={answer} />,
  };
}
