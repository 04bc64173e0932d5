import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';

interface RemoveButtonProps {
  question: string;
  consequence: string;
  removal: { isPending: boolean; error: Error | null };
  onConfirm: () => void;
  spokenLabel?: string;
}

export function RemoveButton({
  question,
  consequence,
  removal,
  onConfirm,
  spokenLabel,
}: RemoveButtonProps): ReactNode {
  const { t } = useTranslation('ui');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        small
        variant="quietDanger"
        label={t('remove')}
        spokenLabel={spokenLabel}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={asking}
        title={question}
        message={consequence}
        confirmLabel={t('remove')}
        busy={removal.isPending}
        error={removal.error?.message}
        onConfirm={onConfirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
