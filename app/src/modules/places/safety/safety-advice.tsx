import type { Position } from '@tradesman/contract/rules/distance';
import { hazardIn } from '@tradesman/contract/rules/hazards';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountryAt } from '../../../data/places';
import { Button } from '../../../ui/button';
import { dial } from '../../../ui/dial';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { RADIUS, useColors } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/use-announcement';
import { emergencyNumberIn } from './emergency-numbers';

interface SafetyAdviceProps {
  /** A search or a job's description. Nothing is drawn unless it speaks of a hazard. */
  text: string;
  /** Where the job is, which decides the emergency number. */
  position: Position | null | undefined;
}

/** The advice needs no connection. Only the country's number does. */
export function SafetyAdvice({ text, position }: SafetyAdviceProps): ReactNode {
  const { t } = useTranslation('search', { keyPrefix: 'safety' });
  const colors = useColors();
  const hazard = useMemo(() => hazardIn(text), [text]);
  const number = emergencyNumberIn(useCountryAt(hazard && position));
  useAnnouncement(hazard && `${t(`${hazard}.title`)}. ${t(`${hazard}.advice`)}`);
  if (!hazard) return null;

  return (
    <Stack
      role="alert"
      gap={2}
      padX={3}
      padY={3}
      style={{ backgroundColor: colors.dangerTint, borderRadius: RADIUS.control }}
    >
      <Row gap={2}>
        <Icon icon={TriangleAlert} color="danger" />
        <Text variant="strong" color="danger" grow>
          {t(`${hazard}.title`)}
        </Text>
      </Row>
      <Text>{t(`${hazard}.advice`)}</Text>
      {number ? (
        <Button variant="danger" icon={Phone} label={t('call', { number })} onPress={() => dial(number)} />
      ) : (
        <Text variant="strong">{t('callLocalNumber')}</Text>
      )}
    </Stack>
  );
}
