import type { Slot } from '@tradesman/contract/api/availability';
import type { PlannedVisit } from '@tradesman/contract/api/diary';
import { minutesBetween } from '@tradesman/contract/rules/durations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnToday } from '../../data/diary';
import { useBestTimes, useTimeChecks } from '../../data/planning';
import { DurationField } from '../../editing/duration-field';
import { savingStateOf } from '../../editing/save-button';
import { SaveSheet } from '../../editing/save-sheet';
import { SegmentedControl } from '../../ui/segmented-control';
import { AnyTimePicker, dateAndTimeOf, type DateAndTime } from './any-time-picker';
import { BestTimeList } from './best-time-list';
import { TimeVerdict } from './time-verdict';

export interface VisitTime extends DateAndTime {
  durationMinutes: number;
}

export function visitTimeOf({ localStart, localEnd }: Pick<Slot, 'localStart' | 'localEnd'>): VisitTime {
  return { ...dateAndTimeOf(localStart), durationMinutes: minutesBetween(localStart, localEnd) };
}

const NOTHING_TO_SEND = { isPending: false, error: null, reset() {} };

interface VisitSheetProps {
  title: string;
  startsWith: VisitTime;
  /** Where the visit is, or which booking is being moved. */
  about: Omit<PlannedVisit, 'durationMinutes'>;
  timezone: string;
  offersBestTimes?: boolean;
  /** The change that `onChoose` sends, if it sends one. */
  sending?: { isPending: boolean; error: Error | null; reset: () => void };
  onChoose: (slot: Slot) => void;
  onClose: () => void;
}

/** For a tradesperson to choose any time and length. It warns of what that clashes with. */
export function VisitSheet(props: VisitSheetProps): ReactNode {
  const {
    title,
    startsWith,
    about,
    timezone,
    offersBestTimes,
    sending = NOTHING_TO_SEND,
    onChoose,
    onClose,
  } = props;
  const { t } = useTranslation(['ownJobs', 'proposals']);
  const today = useOwnToday();
  const [opening] = useState(startsWith);
  const [chosen, setChosen] = useState<VisitTime>();
  const [source, setSource] = useState<'any' | 'best'>();
  const { durationMinutes } = chosen ?? opening;
  const best = useBestTimes({ ...about, durationMinutes }, source === 'best');
  const firstBest = source === 'best' && best.data?.items[0];
  const time = chosen ?? (firstBest ? visitTimeOf(firstBest) : opening);
  const [check] = useTimeChecks([{ ...about, ...time }]);
  const checked = check?.data;
  // The opening time is a guess. If it is taken, the best times are offered in its place.
  if (checked && !source) setSource(offersBestTimes && !chosen && checked.refusal ? 'best' : 'any');

  function change(changes: Partial<VisitTime>): void {
    setChosen({ ...time, ...changes });
    if (sending.error) sending.reset();
  }

  return (
    <SaveSheet
      tall
      title={title}
      notice={check && <TimeVerdict query={check} timezone={timezone} />}
      formState={savingStateOf(sending)}
      saveLabel={t(checked?.clash && !checked.refusal ? 'visit.useAnyway' : 'visit.use')}
      disabled={!sending.isPending && (!checked || !!checked.refusal)}
      onSave={() => checked && onChoose(checked)}
      onClose={onClose}
    >
      {offersBestTimes && (
        <SegmentedControl
          label={t('proposals:chooseFrom')}
          value={source ?? 'any'}
          options={
            [
              { value: 'any', label: t('proposals:anyTime.title') },
              { value: 'best', label: t('best.title') },
            ] as const
          }
          onChange={setSource}
        />
      )}
      {source !== 'best' ? (
        <AnyTimePicker today={today} value={time} onChange={change} />
      ) : (
        <BestTimeList
          query={best}
          value={best.data?.items.find(({ localStart }) =>
            localStart.startsWith(`${time.date}T${time.startTime}`),
          )}
          onChange={(slot) => change(visitTimeOf(slot))}
        />
      )}
      <DurationField
        label={t('length')}
        value={durationMinutes}
        onChange={(minutes) => change({ durationMinutes: minutes })}
      />
    </SaveSheet>
  );
}
