import { sayRates } from '@tradesman/contract/text/rates';
import { sayWeek } from '@tradesman/contract/text/working-week';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../../data/availability';
import { useClientCount } from '../../../data/clients';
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
  const rules = useOwnAvailability().data?.rules;
  if (!rules) return undefined;
  const week = sayWeek(rules, formats);
  if (!week[0]) return t('noHours');
  return dotted(
    week.map(({ days }) => days).join(', '),
    week.length === 1 && week[0].times.replaceAll('\n', ', '),
  );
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
