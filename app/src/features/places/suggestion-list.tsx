import type { Position } from '@tradesman/contract/rules/distance';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSuggestions } from '../../data/places';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ErrorState } from '../../ui/error-state';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Skeleton } from '../../ui/skeleton';
import { useDebounced } from '../../ui/use-debounced';
import type { AddressChoice } from './use-address-choice';

interface SuggestionListProps {
  typed: string;
  near: Position | undefined;
  choice: AddressChoice;
}

export function SuggestionList({ typed, near, choice }: SuggestionListProps): ReactNode {
  const { t } = useTranslation('places');

  const { data, error, refetch } = useSuggestions(useDebounced(typed), near);

  if (!data && !error) return <Skeleton count={1} />;
  return (
    <>
      {error && <ErrorState compact error={error} onRetry={refetch} />}
      {data?.features.length === 0 && !choice.problem && (
        <Notice tone="muted" announce message={t('noSuggestions')} />
      )}
      {!!data?.features.length && (
        <Card divided>
          {data.features.map((place) => (
            <ListRow
              key={`${place.properties.label} ${place.geometry.coordinates.join()}`}
              icon={place.properties.street ? MapPin : Building}
              title={place.properties.name}
              detail={place.properties.context}
              disabled={choice.busy === 'suggestion'}
              onPress={() => choice.fromSuggestion(place, typed)}
            />
          ))}
        </Card>
      )}
      <Button
        variant="quiet"
        label={t('useTyped')}
        busy={choice.busy === 'typed'}
        onPress={() => choice.fromTyped(typed)}
      />
    </>
  );
}
