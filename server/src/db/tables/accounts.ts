import type { Role } from '@tradesman/contract/rules/roles';
import type { Language } from '@tradesman/contract/text/language';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    role: Role;
    email: string | null;
    passwordHash: string | null;
    displayName: string;
    phone: string | null;
    photoId: string | null;
    language: Generated<Language>;
    notificationsOn: Generated<boolean>;
    isOperator: Generated<boolean>;
    suspensionReason: string | null;
    createdAt: Date;
    deletionRequestedAt: Date | null;
    purgedAt: Date | null;
  };
  emailAddresses: {
    id: Generated<string>;
    userId: string;
    email: string;
    status: Generated<'unconfirmed' | 'confirmed' | 'disowned'>;
    linkKey: Generated<string>;
    leftAt: Date | null;
  };
  sessions: { id: Generated<string>; tokenHash: Buffer; userId: string; createdAt: Date; lastUsedAt: Date };
  resetCodes: {
    userId: string;
    asker: Generated<string>;
    codeHash: string;
    triesForOthers: number;
    expiresAt: Date;
  };
  savedAddresses: {
    id: Generated<string>;
    seq: Generated<number>;
    userId: string;
    label: string;
    line: string;
    city: string;
    postcode: string | null;
    lat: number;
    lon: number;
    exactPosition: Generated<boolean>;
    flat: string | null;
    accessNotes: string | null;
    preferred: Generated<boolean>;
  };
}
