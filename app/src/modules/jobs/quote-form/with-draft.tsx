import type { Job } from '@tradesman/contract/api/jobs';
import type { ReactNode } from 'react';
import { useFormDraft, type FormDraft } from '../../../editing/use-form-draft';
import { Screen } from '../../../ui/screen';
import { latestOf, type QuoteKind } from './quote-values';

interface WithDraftProps<Typed> {
  job: Job;
  kind: QuoteKind;
  children: (draft: FormDraft<Typed>) => ReactNode;
}

/** Waits for a job's draft. One from before its latest quote was sent after all, or overtaken on another device. */
export function WithDraft<Typed>({ job, kind, children }: WithDraftProps<Typed>): ReactNode {
  const draft = useFormDraft<Typed>(`${kind}.${job.id}`, latestOf(job, kind)?.id ?? '');
  return draft.left === undefined ? <Screen back>{null}</Screen> : children(draft);
}
