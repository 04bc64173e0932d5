import type { Job } from '@tradesman/contract/api/jobs';
import { MAX_VISITS_AT_ONCE } from '@tradesman/contract/api/own-jobs';
import { positionOf } from '@tradesman/contract/rules/job-position';
import { DEFAULT_SLOT_MINUTES } from '@tradesman/contract/rules/working-hours';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnToday } from '../../../data/diary';
import { dotted } from '../../../text/formats';
import { Chip } from '../../../ui/chip';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { USUAL_DAY } from '../../diary/periods';
import { byStart } from '../../diary/use-checked-visits';
import { useOwnZoneNote } from '../../diary/use-zone-note';
import { VisitSheet, visitTimeOf, type VisitTime } from '../../diary/visit-sheet';
import { useNextVisit } from '../own-jobs/use-next-visit';
import { DaysSheet } from './days-sheet';
import { PickedVisits, type PickedVisitsProps } from './picked-visits';

interface VisitsEditorProps extends PickedVisitsProps {
  job: Job;
  hint: string;
  offersWholeDays: boolean;
}

/** Whole days or single visits, each with what stands in its way. */
export function VisitsEditor({ job, hint, offersWholeDays, ...visits }: VisitsEditorProps): ReactNode {
  const { value, onChange } = visits;
  const { t } = useTranslation(['quotes', 'ownJobs']);
  const today = useOwnToday();
  const zoneNote = useOwnZoneNote();
  const nextVisit = useNextVisit();
  const [picking, setPicking] = useState<'days' | { visit: VisitTime; others: VisitTime[] }>();
  const close = (): void => setPicking(undefined);
  const position = positionOf(job);
  const last = value.at(-1) ?? {
    date: today,
    startTime: USUAL_DAY.startTime,
    durationMinutes: DEFAULT_SLOT_MINUTES,
  };

  function choose(chosen: VisitTime[]): void {
    onChange([...chosen].sort(byStart));
    close();
  }

  return (
    <Section title={t('form.dates')} hint={dotted(hint, zoneNote)}>
      <PickedVisits
        {...visits}
        onEdit={(visit) => setPicking({ visit, others: value.filter((other) => other !== visit) })}
      />
      <Row wrap>
        {offersWholeDays && (
          <Chip square icon={CalendarDays} label={t('form.days.pick')} onPress={() => setPicking('days')} />
        )}
        <Chip
          square
          icon={Clock}
          label={t('ownJobs:visit.add')}
          disabled={value.length >= MAX_VISITS_AT_ONCE}
          onPress={() => setPicking({ visit: nextVisit(last), others: value })}
        />
      </Row>
      {picking === 'days' && (
        <DaysSheet startsWith={value} position={position} onChoose={choose} onClose={close} />
      )}
      {typeof picking === 'object' && (
        <VisitSheet
          offersBestTimes
          title={t('ownJobs:visit.choose')}
          startsWith={picking.visit}
          about={{ ...position }}
          timezone={job.timezone}
          onChoose={(slot) => choose([...picking.others, visitTimeOf(slot)])}
          onClose={close}
        />
      )}
    </Section>
  );
}
