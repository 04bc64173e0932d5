import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useFormContext, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useCloseGuard } from '../ui/use-close-guard';
import type { FormDraft } from './with-draft';

interface KeptDraftProps<Typed> {
  draft: FormDraft<Typed>;
  /** What the form holds without a draft. */
  fresh: Typed;
  isSent: boolean;
  /** Called once the draft of a form that was sent has gone. */
  onSent: () => void;
}

/** Keeps the form around it as a draft until it is sent. If the form opened on one, it says so and offers to start again. */
export function KeptDraft<Typed extends FieldValues>(props: KeptDraftProps<Typed>): ReactNode {
  const { draft, fresh, isSent, onSent } = props;
  const { t } = useTranslation('ui', { keyPrefix: 'draft' });
  const { subscribe, reset } = useFormContext<Typed>();
  const [isRestored, setRestored] = useState(!!draft.left);

  const keep = useEffectEvent((values: Typed) =>
    isSent || JSON.stringify(values) === JSON.stringify(fresh) ? draft.discard() : draft.keep(values),
  );
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }),
    [subscribe],
  );

  const finish = useEffectEvent(() => {
    draft.discard();
    onSent();
  });
  useEffect(() => {
    if (isSent) finish();
  }, [isSent]);

  const startAgain = useCloseGuard(true, () => {
    reset(fresh);
    draft.discard();
    setRestored(false);
  });

  if (!isRestored) return null;
  return (
    <>
      <Banner
        message={t('restored')}
        trailing={<Button small variant="quiet" label={t('startAgain')} onPress={startAgain.close} />}
      />
      {startAgain.question}
    </>
  );
}
