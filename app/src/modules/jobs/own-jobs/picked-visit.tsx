import type { TimeCheck } from '@tradesman/contract/api/diary';
import { addMinutes } from '@tradesman/contract/text/local-time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangeRow } from '../../../editing/change-row';
import { useFormats } from '../../../text/formats';
import { Banner } from '../../../ui/banner';
import { ErrorState } from '../../../ui/error-state';
import { IconButton } from '../../../ui/icon-button';
import type { QueryState } from '../../../ui/loaded';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { space } from '../../../ui/tokens';
import { saySlot } from '../../diary/time-verdict';
import type { VisitTime } from '../../diary/visit-sheet';

interface PickedVisitProps {
  visit: VisitTime;
  check: QueryState<TimeCheck> | undefined;
  overlapsEarlier: boolean;
  onChange?: () => void;
  onRemove?: () => void;
}

/** A visit of a job that is being added or quoted for, with whatever stands in its way. */
export function PickedVisit({
  visit,
  check,
  overlapsEarlier,
  onChange,
  onRemove,
}: PickedVisitProps): ReactNode {
  const { t } = useTranslation(['ownJobs', 'availability']);
  const localStart = `${visit.date}T${visit.startTime}Z`;
  const when = saySlot({ localStart, localEnd: addMinutes(localStart, visit.durationMinutes) }, useFormats());
  const refusal = overlapsEarlier ? t('visit.overlaps') : check?.data?.refusal;
  const clash = check?.data?.clash;
  const trouble = refusal ?? (clash && t(`availability:clashes.why.${clash}`));
  return (
    <Stack gap={0} style={(!!trouble || !!check?.error) && { paddingBottom: space(3) }}>
      <Row gap={1}>
        <Stack grow>
          <ChangeRow icon={CalendarClock} label={t('visit.label')} title={when} onPress={onChange} />
        </Stack>
        {onRemove && <IconButton icon={X} label={t('visit.remove', { when })} onPress={onRemove} />}
      </Row>
      <Banner announce tone={refusal ? 'danger' : 'waiting'} message={trouble} />
      {check?.error && <ErrorState compact error={check.error} onRetry={check.refetch} />}
    </Stack>
  );
}
