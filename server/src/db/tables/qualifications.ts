import type { QualificationKind } from '@tradesman/contract/api/qualifications';
import type { Generated, GeneratedAlways } from 'kysely';

export interface QualificationTables {
  qualifications: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    tradespersonId: string;
    kind: QualificationKind;
    title: string;
    issuer: string;
    number: string;
    photoId: string;
    version: Generated<number>;
    expiresOn: string | null;
    lapsesAt: Date;
    nextNoticeAt: Date | null;
    checkedOn: string | null;
    rejectionReason: string | null;
    withheld: Generated<boolean>;
  };
}
