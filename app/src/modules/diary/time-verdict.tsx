import type { Slot } from '@tradesman/contract/api/availability';
import type { TimeCheck } from '@tradesman/contract/api/diary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats, type Formats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { Loaded, type QueryState } from '../../ui/loaded';
import { Stack } from '../../ui/stack';
import { space } from '../../ui/tokens';

/** Mon 11 Jan, 09:00–10:00 */
export function saySlot(
  { localStart, localEnd }: Pick<Slot, 'localStart' | 'localEnd'>,
  formats: Formats,
): string {
  return `${formats.dateAndTime(localStart)}–${formats.time(localEnd)}`;
}

/** Says whether a picked time is free, clashes with something, or cannot be had. */
export function TimeVerdict({
  query,
  timezone,
}: {
  query: QueryState<TimeCheck>;
  timezone: string;
}): ReactNode {
  const { t } = useTranslation('availability', { keyPrefix: 'clashes' });
  const formats = useFormats();
  return (
    // It keeps its room between answers, so that the picker above stays still.
    <Stack justify="center" style={{ minHeight: space(14) }}>
      <Loaded query={query} skeleton={null}>
        {({ refusal, clash, ...slot }) => {
          const when = dotted(saySlot(slot, formats), formats.zoneNote(slot.localStart, timezone));
          const trouble = refusal ?? (clash && t(`why.${clash}`));
          if (!trouble) return <Banner announce tone="good" message={when} />;
          return <Banner announce tone={refusal ? 'danger' : 'waiting'} title={when} message={trouble} />;
        }}
      </Loaded>
    </Stack>
  );
}
