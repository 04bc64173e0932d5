import type { Review } from '@tradesman/contract/api/reviews';
import { firstNameAndInitial } from '@tradesman/contract/rules/reviews';
import { FORMER_NAME, UNNAMED } from '@tradesman/contract/text/account-names';
import type { Language } from '@tradesman/contract/text/language';

export interface StoredReview extends Omit<Review, 'authorName' | 'createdAt'> {
  /** Null once they have deleted their account. */
  customerName: string | null;
  createdAt: Date;
}

export function showReview({ customerName, createdAt, ...review }: StoredReview, language: Language): Review {
  const authorName =
    customerName === null
      ? FORMER_NAME.customer[language]
      : firstNameAndInitial(customerName) || UNNAMED.customer[language];
  return { ...review, authorName, createdAt: createdAt.toISOString() };
}
