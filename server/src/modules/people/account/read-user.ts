import type { User } from '@tradesman/contract/api/account';
import type { Db } from '../../../db/schema';
import { photoUrl } from '../../photos/photo-url';

export async function readUser(db: Db, userId: string): Promise<User> {
  const { email, emailStatus, photoId, createdAt, ...user } = await db
    .selectFrom('users')
    .select(['id', 'role', 'displayName', 'email', 'phone', 'photoId', 'language'])
    .select(['notificationsOn', 'isOperator', 'suspensionReason', 'createdAt'])
    .select((eb) =>
      eb
        .selectFrom('emailAddresses')
        .select('status')
        .where((where) => where.and({ userId, leftAt: null }))
        .as('emailStatus'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    email: email ?? '',
    emailConfirmed: emailStatus === 'confirmed',
    emailDisowned: emailStatus === 'disowned',
    photoUrl: photoId && photoUrl(photoId),
    createdAt: createdAt.toISOString(),
  };
}
