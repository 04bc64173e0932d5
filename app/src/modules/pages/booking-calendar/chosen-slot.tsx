import type { Slot } from '@tradesman/contract/api/availability';
import type { Service, Tradesperson } from '@tradesman/contract/api/tradespeople';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../data/session';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { SelectSheet } from '../../../ui/select-sheet';
import { useAnnouncement } from '../../../ui/use-announcement';
import { ChangeRow } from '../../../editing/change-row';

interface ChosenSlotProps {
  tradesperson: Tradesperson;
  service: Service;
  slot: Slot;
  onChangeService: (serviceId: string) => void;
  onChangeTime: () => void;
}

/** What the services and the calendar fold into. */
export function ChosenSlot(props: ChosenSlotProps): ReactNode {
  const { tradesperson, service, slot, onChangeService, onChangeTime } = props;
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const now = useNow();
  const termsOf = useTermsOf();
  const [pickingService, setPickingService] = useState(false);
  const { services, timezone } = tradesperson;
  const { localStart, localEnd } = slot;
  const when = `${formats.nearDate(localStart, now)}, ${formats.time(localStart)}–${formats.time(localEnd)}`;
  useAnnouncement(when);

  return (
    <>
      <Card divided>
        <ChangeRow
          label={t('calendar.service')}
          icon={Wrench}
          title={service.name}
          detail={termsOf(service)}
          onPress={services.length > 1 ? () => setPickingService(true) : undefined}
        />
        <ChangeRow
          label={t('calendar.time')}
          icon={CalendarCheck}
          title={when}
          detail={formats.zoneNote(localStart, timezone)}
          onPress={onChangeTime}
        />
      </Card>
      {pickingService && (
        <SelectSheet
          label={t('calendar.service')}
          options={services.map((offered) => ({
            value: offered.id,
            label: offered.name,
            hint: termsOf(offered),
          }))}
          value={service.id}
          onChange={onChangeService}
          onClose={() => setPickingService(false)}
        />
      )}
    </>
  );
}

export function useTermsOf(): (service: Service) => string {
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  return ({ durationMinutes, priceFrom, currency }) =>
    dotted(
      formats.duration(durationMinutes),
      priceFrom === null
        ? t('calendar.onQuote')
        : t('priceFrom', { price: formats.money(priceFrom, currency) }),
    );
}
