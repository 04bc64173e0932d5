import type { Language } from '@tradesman/contract/text/language';
import type { Db } from '../../../db/schema';
import { pageCodeIn, type PageOwner } from '../../people/tradespeople/page-address';

export interface Owner extends PageOwner {
  id: string;
  language: Language;
  indexable: boolean;
}

/** Nobody, while they are suspended and once they have deleted their account. */
export function findOwner(db: Db, slug: string): Promise<Owner | undefined> {
  return db
    .selectFrom('profiles')
    .innerJoin('users', 'id', 'userId')
    .select(['id', 'displayName', 'language', 'pageCode', 'indexable'])
    .where((is) =>
      is.and({ pageCode: pageCodeIn(slug) ?? '', deletionRequestedAt: null, suspensionReason: null }),
    )
    .executeTakeFirst();
}
