import { busyTimeApi, type BusyTime } from '@tradesman/contract/api/busy-time';
import Trash from 'lucide-react-native/icons/trash';
//UI
import { sayPeriod } from './periods';

const isMidnight = (localTime: string): boolean => localTime.includes('T00:00');

function sayWhen({ localStart, localEnd }: BusyTime, formats: Formats): string {
  const firstDay = dateOf(localStart);
  const lastDay = addDays(dateOf(localEnd), isMidnight(localEnd) ? -1 : 0);
  if (isMidnight(localStart) && isMidnight(localEnd)) {
    return [...new Set([firstDay, lastDay])].map(formats.shortDate).join(' – ');
  }
  return firstDay === lastDay
    ? `${formats.shortDate(firstDay)}, ${sayPeriod({ startTime: localStart, endTime: localEnd }, formats)}`
    : `${formats.dateAndTime(localStart)} – ${formats.dateAndTime(localEnd)}`;
}

export function BusyCard({ busy }: { busy: BusyTime }): ReactNode {
  const { t } = useTranslation(['availability', 'tradespeople']);
  const when = sayWhen(busy, useFormats());
  const [asking, setAsking] = useState(false);
  const remove = useSend(busyTimeApi.remove, { ...SHOWS_OWN_ERRORS, onSuccess: () => setAsking(false) });

  return (
    <Card>
      <Row>
        <Stack gap={0} grow>
          <Text variant="strong">{when}</Text>
          {!!busy.note && <Text color="muted">{busy.note}</Text>}
        </Stack>
        <IconButton icon={Trash} variant="danger" label={t('busy.remove', { when })} onPress={() => setAsking(true)} />
      </Row>
      <ConfirmSheet danger visible={asking} title={t('busy.removeTitle')} message={t('busy.removeHint')} confirmLabel={t('tradespeople:remove')}
        busy={remove.isPending} error={remove.error?.message} onConfirm={() => remove.mutate({ params: { id: busy.id } })} onClose={() => setAsking(false)} />
    </Card>
  );
}
