import type { Generated, GeneratedAlways } from 'kysely';

export type PhotoUse = 'job' | 'profile' | 'past_work' | 'qualification';

export interface PhotoTables {
  photos: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    ownerId: string;
    use: PhotoUse | null;
    expiresAt: Date | null;
    createdAt: Date;
    thumbnail: Buffer;
    image: Buffer;
  };
}
