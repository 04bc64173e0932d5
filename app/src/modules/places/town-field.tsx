import { MAX_ADDRESS_QUERY_LENGTH, type PlaceFeature } from '@tradesman/contract/api/places';
import Building from 'lucide-react-native/icons/building';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceAt, useSuggestions } from '../../data/places';
import { fold } from '../../text/fold';
import { Chip } from '../../ui/chip';
import { PickerField } from '../../ui/picker-field';
import { Row } from '../../ui/row';
import { SideScroll } from '../../ui/side-scroll';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { addressOf, addressText, areInSameTown, type Address } from './address';
import { TownSheet } from './town-sheet';

interface TownFieldProps {
  address: Address;
  onChange: (town: PlaceFeature) => void;
}

/** Says which region and country an address was taken to be in, and offers the other towns of that name. */
export function TownField({ address, onChange }: TownFieldProps): ReactNode {
  const { t } = useTranslation('places');
  const [choosing, setChoosing] = useState(false);
  const { state, country } = usePlaceAt(address)?.properties ?? {};
  const town = [address.postcode, address.city].filter(Boolean).join(' ');
  const suggested =
    useSuggestions(addressText(address).slice(0, MAX_ADDRESS_QUERY_LENGTH)).data?.features ?? [];
  const namesakes = suggested.filter(
    (place) =>
      !place.properties.street &&
      fold(place.properties.city) === fold(address.city) &&
      !areInSameTown(addressOf(place), address),
  );
  return (
    <Stack gap={2}>
      <PickerField
        label={t('town.label')}
        icon={Building}
        text={[town, state, country].filter(Boolean).join(', ')}
        actionLabel={t('change')}
        onPress={() => setChoosing(true)}
      />
      {namesakes.length > 0 && !address.exactPosition && (
        <SideScroll>
          <Row gap={2}>
            <Text variant="small" color="muted">
              {t('town.namesakes')}
            </Text>
            {namesakes.map((place) => (
              <Chip
                key={place.geometry.coordinates.join()}
                label={place.properties.context}
                aria-label={place.properties.label}
                onPress={() => onChange(place)}
              />
            ))}
          </Row>
        </SideScroll>
      )}
      {choosing && (
        <TownSheet firstText={address.city} onPick={onChange} onClose={() => setChoosing(false)} />
      )}
    </Stack>
  );
}
