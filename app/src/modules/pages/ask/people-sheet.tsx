import { WIDEST_RADIUS_KM, type SearchResult } from '@tradesman/contract/api/search';
import type { Position } from '@tradesman/contract/rules/distance';
import { MAX_PEOPLE_ASKED } from '@tradesman/contract/rules/enquiries';
import { TRADES, type Trade } from '@tradesman/contract/rules/trades';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearch } from '../../../data/search';
import { dotted, useFormats } from '../../../text/formats';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ChoiceChips } from '../../../ui/choice-chips';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { PagedList } from '../../../ui/paged-list';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { TickBox } from '../../../ui/tick-box';
import { tradeChoices } from '../../people/trade-choices';
import { useSayRating } from '../../people/use-say-rating';
import { PersonAvatar } from '../../photos/person-avatar';

interface PeopleSheetProps {
  near: Position;
  startsWith: Trade | undefined;
  value: string[];
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

/** Those who serve the address, nearest first, to tick up to three. */
export function PeopleSheet({ near, startsWith, value, onChange, onClose }: PeopleSheetProps): ReactNode {
  const { t } = useTranslation('enquiries');
  const sayRating = useSayRating();
  const formats = useFormats();
  const [trade, setTrade] = useState(startsWith);
  const [trades] = useState(() => [...new Set([startsWith ?? TRADES[0], ...TRADES])]);
  const search = useSearch({ lat: near.lat, lon: near.lon, radiusKm: WIDEST_RADIUS_KM, trade });

  function drawPerson(person: SearchResult): ReactElement {
    const { id, displayName } = person;
    const isChosen = value.includes(id);
    return (
      <Card divided>
        <ListRow
          role="checkbox"
          aria-checked={isChosen}
          leading={<PersonAvatar name={displayName} photoUrl={person.photoUrl} size="small" />}
          title={displayName}
          detail={dotted(
            !trade && formats.trades(person.trades),
            sayRating(person),
            formats.distance(person.distanceKm),
          )}
          trailing={<TickBox ticked={isChosen} />}
          disabled={!isChosen && value.length >= MAX_PEOPLE_ASKED}
          onPress={() => onChange(isChosen ? value.filter((other) => other !== id) : [...value, id])}
        />
      </Card>
    );
  }

  const header = (
    <>
      <Text color="muted">{t('ask.chooseHint')}</Text>
      <ChoiceChips
        hideLabel
        layout="scroll"
        label={t('ask.trade')}
        options={tradeChoices(formats, trades)}
        value={trade}
        onChange={setTrade}
      />
    </>
  );
  const footer = (
    <Button label={t('ask.done', { chosen: value.length })} disabled={value.length === 0} onPress={onClose} />
  );
  return (
    <Sheet tall scroll={false} title={t('ask.choose')} footer={footer} onClose={onClose}>
      <PagedList
        query={search}
        gap={2}
        header={header}
        renderItem={drawPerson}
        empty={<EmptyState icon={SearchX} title={t('ask.nobodyNear')} />}
      />
    </Sheet>
  );
}
