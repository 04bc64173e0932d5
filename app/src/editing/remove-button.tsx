import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { RemoveSheet, type RemoveSheetProps } from './remove-sheet';

interface RemoveButtonProps {
  question: string;
  consequence?: string;
  removal: RemoveSheetProps['removal'];
  onConfirm: () => void;
  label?: string;
  spokenLabel?: string;
}

export function RemoveButton(props: RemoveButtonProps): ReactNode {
  const { t } = useTranslation('ui');
  const { question, consequence, removal, onConfirm, label = t('remove'), spokenLabel } = props;
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        small
        variant="quietDanger"
        label={label}
        spokenLabel={spokenLabel}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RemoveSheet
          title={question}
          message={consequence}
          confirmLabel={label}
          removal={removal}
          onConfirm={onConfirm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
