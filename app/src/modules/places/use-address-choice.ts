import type { PlaceFeature } from '@tradesman/contract/api/places';
import type { Position } from '@tradesman/contract/rules/distance';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceLookUp } from '../../data/places';
import { useDevice } from '../../device/device';
import { addressOf, addressText, areInSameTown, lineAt, type Address } from './address';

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
  fromTown: (town: PlaceFeature, typed: string) => void;
  startOver: () => void;
}

const areSame = (one: PlaceFeature, other: PlaceFeature): boolean =>
  one.properties.name === other.properties.name &&
  one.geometry.coordinates.join() === other.geometry.coordinates.join();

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

  async function refine(tapped: PlaceFeature, typed: string): Promise<Outcome> {
    // The list may still be that of an earlier text, which would lose the last letters typed.
    const current = (await lookUp.suggestionsFor(typed, near)).find((other) => areSame(other, tapped));
    const place = current ?? tapped;
    const found = addressOf(place);
    const line = current || !found.isTown ? (place.properties.line ?? '') : typed;
    if (found.exactPosition || (acceptsTown && !place.properties.line)) return { picked: found };

    const address = { ...found, line, isTown: false };
    const door = line ? await location.geocode(addressText(address)) : undefined;
    // A device's geocoder always answers with something, if need be a namesake in another country.
    return settle({ ...address, ...(door && areInSameTown(door, address) && door) });
  }

  /** The town is only our guess here, so the user always checks it. */
  async function keepTyped(line: string): Promise<Outcome> {
    const [[best], door] = await Promise.all([lookUp.suggestionsFor(line, near), location.geocode(line)]);
    if (best && !best.properties.street && !best.properties.line) return refine(best, line);
    const guess = best && lineAt(line, best);
    if (guess && door && areInSameTown(door, guess)) return { draft: { ...guess, ...door } };
    if (guess && !door?.exactPosition) return { draft: guess };
    if (!door) return { problem: 'notFound' };
    return { draft: { line, city: (await lookUp.at(door))?.properties.city ?? '', ...door } };
  }

  return {
    ...state,
    fromLocation: () => void follow('location', locate()),
    fromSuggestion: (place, typed) => void follow('suggestion', refine(place, typed)),
    fromTyped: (typed) => void follow('typed', keepTyped(typed)),
    fromTown: (town, typed) => setState({ draft: lineAt(typed, town) }),
    startOver() {
      awaited.current = undefined;
      setState({});
    },
  };
}
