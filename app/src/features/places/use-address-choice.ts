import type { PlaceFeature } from '@tradesman/contract/api/places';
import { haversineKm, type Position } from '@tradesman/contract/rules/distance';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceLookUp } from '../../data/places';
import { useDevice } from '../../device/device';
import { addressOf, addressText, lineToKeep, type Address } from './address';

type Problem = 'denied' | 'unavailable' | 'notFound';
type Way = 'location' | 'suggestion' | 'typed';

/** A `draft` still needs the user to check its line and its pin. */
type Outcome = { picked: Address } | { draft: Address } | { problem: Problem };

export interface AddressChoice {
  busy?: Way;
  draft?: Address;
  problem?: Problem;
  fromLocation: () => void;
  fromSuggestion: (place: PlaceFeature, typed: string) => void;
  fromTyped: (typed: string) => void;
  startOver: () => void;
}

// A device's geocoder always answers with something, if need be a namesake in another country.
const SAME_TOWN_KM = 40;

/** The ways from a device's position, a suggestion or a typed line to an address. */
export function useAddressChoice(
  onPick: (address: Address) => void,
  acceptsTown: boolean,
  near: Position | undefined,
): AddressChoice {
  const { t } = useTranslation('places');
  const { location } = useDevice();
  const lookUp = usePlaceLookUp();
  const [state, setState] = useState<Pick<AddressChoice, 'busy' | 'draft' | 'problem'>>({});
  // An answer that comes after the user has typed on, chosen otherwise or closed the sheet is dropped.
  const awaited = useRef<Promise<Outcome>>(undefined);
  useEffect(() => () => (awaited.current = undefined), []);

  async function follow(busy: Way, pending: Promise<Outcome>): Promise<void> {
    awaited.current = pending;
    setState({ busy });
    const outcome = await pending;
    if (awaited.current !== pending) return;
    if ('picked' in outcome) onPick(outcome.picked);
    else setState(outcome);
  }

  const settle = (address: Address): Outcome =>
    acceptsTown ? { picked: address } : { draft: { ...address, isTown: false } };

  async function locate(): Promise<Outcome> {
    const position = await location.locate();
    if (typeof position === 'string') return { problem: position };
    const place = await lookUp.at(position);
    const address = place
      ? addressOf(place)
      : { line: t('myLocation'), city: '', postcode: null, isTown: true };
    return settle({ ...address, ...position, ...(address.isTown && !acceptsTown && { line: '' }) });
  }

  async function refine(place: PlaceFeature, typed: string): Promise<Outcome> {
    const address = { ...addressOf(place), line: lineToKeep(typed, place), isTown: false };
    const isExactEnough = place.properties.housenumber || (acceptsTown && !/\d/.test(address.line));
    if (isExactEnough) return { picked: addressOf(place) };
    const door = address.line ? await location.geocode(addressText(address)) : undefined;
    return settle({ ...address, ...(door && haversineKm(door, address) < SAME_TOWN_KM && door) });
  }

  async function keepTyped(line: string): Promise<Outcome> {
    const door = await location.geocode(line);
    const place = await (door ? lookUp.at(door) : lookUp.bestFor(line, near));
    const position = door ?? (place && addressOf(place));
    if (!position) return { problem: 'notFound' };
    return settle({
      line,
      city: place?.properties.city ?? '',
      postcode: null,
      lat: position.lat,
      lon: position.lon,
      exactPosition: position.exactPosition,
      isTown: false,
    });
  }

  return {
    ...state,
    fromLocation: () => void follow('location', locate()),
    fromSuggestion: (place, typed) => void follow('suggestion', refine(place, typed)),
    fromTyped: (typed) => void follow('typed', keepTyped(typed)),
    startOver() {
      awaited.current = undefined;
      setState({});
    },
  };
}
