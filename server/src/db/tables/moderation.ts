import type { OperatorAction } from '@tradesman/contract/api/moderation';
import type { ReportKind, ReportReason } from '@tradesman/contract/api/reports';
import type { Generated, GeneratedAlways } from 'kysely';

interface AboutSomeone {
  id: Generated<string>;
  seq: GeneratedAlways<number>;
  subjectId: string;
  otherPartyId: string | null;
  reporterId: string | null;
  createdAt: Date;
}

export interface ModerationTables {
  reports: AboutSomeone & {
    kind: ReportKind;
    targetId: string;
    excerpt: string;
    photoIds: Generated<string[]>;
    reason: ReportReason;
    note: string | null;
  };
  operatorActions: AboutSomeone & {
    operatorId: string | null;
    action: OperatorAction;
    targetId: string | null;
    detail: string | null;
  };
}
