import type { JobEvent } from '@tradesman/contract/rules/booking-state';
import { CONTESTS, isActive, type JobEventKind } from '@tradesman/contract/rules/booking-status';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card';
import { Columns } from '../../../ui/columns';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { RADIUS, space, useColors, type ColorName } from '../../../ui/tokens';
import { useCramped } from '../../../ui/use-cramped';

export interface Step {
  kind: 'done' | 'agreed' | 'undone' | 'flagged' | 'contested' | 'ended' | 'toCome';
  label: string;
  who?: string;
  time?: string;
}

const DOTS: Record<Step['kind'], { edge: ColorName; ground: ColorName; icon?: LucideIcon; ink?: ColorName }> =
  {
    done: { edge: 'primary', ground: 'primary', icon: Check, ink: 'onPrimary' },
    agreed: { edge: 'primary', ground: 'primaryTint', icon: ArrowRight, ink: 'primary' },
    undone: { edge: 'muted', ground: 'mutedTint', icon: Undo2, ink: 'muted' },
    flagged: { edge: 'waiting', ground: 'waitingTint', icon: Flag, ink: 'waiting' },
    contested: { edge: 'waiting', ground: 'waitingTint', icon: Scale, ink: 'waiting' },
    ended: { edge: 'danger', ground: 'danger', icon: X, ink: 'onPrimary' },
    toCome: { edge: 'outline', ground: 'card' },
  };

const UNDOINGS: JobEventKind[] = ['start_undone', 'completion_undone', 'no_show_withdrawn'];

export function stepKindOf({ kind, status }: Pick<JobEvent, 'kind' | 'status'>): Step['kind'] {
  if (UNDOINGS.includes(kind)) return 'undone';
  if (CONTESTS.some((contest) => contest === kind)) return 'contested';
  return isActive(status) || status === 'completed' ? 'done' : 'ended';
}

export function StepList({ label, steps }: { label: string; steps: Step[] }): ReactNode {
  return (
    <Card divided>
      <Stack gap={0} padY={1} role="list" aria-label={label}>
        {steps.map((step, index) => (
          <TimelineStep key={index} step={step} isFirst={index === 0} next={steps[index + 1]} />
        ))}
      </Stack>
    </Card>
  );
}

interface TimelineStepProps {
  step: Step;
  isFirst: boolean;
  next?: Step;
}

function TimelineStep({ step, isFirst, next }: TimelineStepProps): ReactNode {
  const { t } = useTranslation('bookings');
  const colors = useColors();
  const isCramped = useCramped();
  const { kind, label, who, time } = step;
  const { edge, ground, icon, ink } = DOTS[kind];
  const lineTo = (to: Step | undefined): ReactNode => (
    <View style={[styles.line, to && { backgroundColor: colors[to.time ? 'primary' : 'outline'] }]} />
  );
  return (
    <Row
      gap={3}
      align="stretch"
      accessible
      role="listitem"
      aria-label={time ? undefined : t('detail.toCome', { step: label })}
    >
      <Stack gap={0} align="center">
        {lineTo(isFirst ? undefined : step)}
        <Stack
          align="center"
          justify="center"
          style={[styles.dot, { borderColor: colors[edge], backgroundColor: colors[ground] }]}
        >
          {icon && <Icon icon={icon} size="small" color={ink} />}
        </Stack>
        {lineTo(next)}
      </Stack>
      <Stack gap={0} grow padY={who ? 1.5 : 2.5}>
        <Columns>
          <Text
            grow
            variant={kind === 'done' || kind === 'ended' ? 'strong' : 'body'}
            color={time ? 'text' : 'muted'}
          >
            {label}
          </Text>
          {!!time && (
            <Text variant="small" color="muted" style={!isCramped && styles.time}>
              {time}
            </Text>
          )}
        </Columns>
        {!!who && (
          <Text variant="small" color="muted">
            {who}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: space(0.5) },
  dot: { width: space(6), height: space(6), borderWidth: space(0.5), borderRadius: RADIUS.round },
  time: { maxWidth: '55%', textAlign: 'right' },
});
