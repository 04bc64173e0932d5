import { comingExtraHours } from '@tradesman/contract/rules/working-hours';
import { sayRates } from '@tradesman/contract/text/rates';
import { sayWeek } from '@tradesman/contract/text/working-week';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../../data/availability';
import { useClientCount } from '../../../data/clients';
import { useOwnToday } from '../../../data/diary';
import { useOwnProfile, useOwnQualifications, useOwnServices } from '../../../data/tradespeople';
import { dotted, useFormats } from '../../../text/formats';

// Each says nothing until it knows.

export function useClientsSummary(): string | undefined {
  const { t } = useTranslation('clients');
  const count = useClientCount();
  if (count === undefined) return undefined;
  return count === 0 ? t('bringThemIn') : t('count', { count });
}

export function useProfileSummary(): string | undefined {
  const { t } = useTranslation('business');
  const formats = useFormats();
  const profile = useOwnProfile().data;
  const count = useOwnServices().data?.items.length;
  if (profile === null) return t('noProfile');
  if (!profile || count === undefined) return undefined;
  return dotted(
    count === 0 ? t('noServices') : t('services', { count }),
    profile.active
      ? sayRates({ ...profile, calloutFee: null }, formats) || formats.trades(profile.trades)
      : t('paused'),
  );
}

export function useHoursSummary(): string | undefined {
  const { t } = useTranslation('business');
  const formats = useFormats();
  const hours = useOwnAvailability().data;
  const today = useOwnToday();
  if (!hours) return undefined;
  const week = sayWeek(hours.rules, formats);
  const count = new Set(comingExtraHours(hours, today).map(({ date }) => date)).size;
  const summary = dotted(
    week.map(({ days }) => days).join(', '),
    week.length === 1 && week[0]?.times.replaceAll('\n', ', '),
    count > 0 && t('extraDates', { count }),
  );
  return summary || t('noHours');
}

const STATUSES = ['checked', 'self_declared', 'rejected', 'lapsed'] as const;

export function useQualificationsSummary(): string | undefined {
  const { t } = useTranslation('business');
  const held = useOwnQualifications().data?.items;
  if (!held) return undefined;
  const counts = STATUSES.map((status) => {
    const count = held.filter((qualification) => qualification.status === status).length;
    return count > 0 && t(`held.${status}`, { count });
  });
  return dotted(...counts) || t('noQualifications');
}
