import type { Review } from '@tradesman/contract/api/reviews';
import { authorName } from '@tradesman/contract/rules/reviews';
import { FORMER_NAME } from '@tradesman/contract/text/account-names';
import type { Language } from '@tradesman/contract/text/language';

export interface StoredReview extends Omit<Review, 'authorName' | 'createdAt'> {
  /** Null once they have deleted their account. */
  customerName: string | null;
  createdAt: Date;
}

export function showReview({ customerName, createdAt, ...review }: StoredReview, language: Language): Review {
  return {
    ...review,
    authorName: customerName === null ? FORMER_NAME.customer[language] : authorName(customerName, language),
    createdAt: createdAt.toISOString(),
  };
}
