import { MAX_ADDRESS_QUERY_LENGTH, type PlaceFeature } from '@tradesman/contract/api/places';
import type { Position } from '@tradesman/contract/rules/distance';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { PlaceList } from './place-list';

interface TownSheetProps {
  firstText?: string;
  near?: Position;
  onPick: (town: PlaceFeature) => void;
  /** Also called after `onPick`. */
  onClose: () => void;
}

export function TownSheet({ firstText = '', near, onPick, onClose }: TownSheetProps): ReactNode {
  const { t } = useTranslation('places', { keyPrefix: 'town' });
  const [text, setText] = useState(firstText);
  const typed = text.trim();
  return (
    <Sheet tall title={t('title')} onClose={onClose}>
      <SearchField
        label={t('search')}
        hideLabel
        value={text}
        onChangeText={setText}
        maxLength={MAX_ADDRESS_QUERY_LENGTH}
        autoFocus
        autoCapitalize="words"
      />
      {!!typed && (
        <PlaceList
          typed={typed}
          near={near}
          onlyTowns
          emptyMessage={t('none')}
          onPick={(town) => {
            onPick(town);
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
