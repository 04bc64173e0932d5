import type { PlaceFeature } from '@tradesman/contract/api/places';
import type { Position } from '@tradesman/contract/rules/distance';
import Building from 'lucide-react-native/icons/building';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useSuggestions } from '../../data/places';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ErrorState } from '../../ui/error-state';
import { ListRow } from '../../ui/list-row';
import { Skeleton } from '../../ui/skeleton';
import { useDebounced } from '../../ui/use-debounced';

interface PlaceListProps {
  typed: string;
  near: Position | undefined;
  onlyTowns?: boolean;
  /** Shown when nothing is found. */
  emptyMessage: string | false;
  disabled?: boolean;
  onPick: (place: PlaceFeature) => void;
  /** Shown below the list, once that has loaded. */
  children?: ReactNode;
}

export function PlaceList(props: PlaceListProps): ReactNode {
  const { typed, near, onlyTowns, emptyMessage, disabled, onPick, children } = props;
  const { data, error, refetch } = useSuggestions(useDebounced(typed), near);
  const places = data?.features.filter(({ properties }) => !onlyTowns || !properties.street);

  if (!places && !error) return <Skeleton count={1} />;
  return (
    <>
      {error && <ErrorState compact error={error} onRetry={refetch} />}
      {places?.length === 0 && <Banner tone="muted" announce message={emptyMessage} />}
      {!!places?.length && (
        <Card divided>
          {places.map((place) => (
            <ListRow
              key={`${place.properties.label} ${place.geometry.coordinates.join()}`}
              icon={place.properties.street ? MapPin : Building}
              title={place.properties.name}
              detail={place.properties.context}
              disabled={disabled}
              onPress={() => onPick(place)}
            />
          ))}
        </Card>
      )}
      {children}
    </>
  );
}
