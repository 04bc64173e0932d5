import type { Position } from '@tradesman/contract/rules/distance';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { PlaceList } from './place-list';
import { TownSheet } from './town-sheet';
import type { AddressChoice } from './use-address-choice';

interface SuggestionListProps {
  typed: string;
  near: Position | undefined;
  choice: AddressChoice;
}

/** The places that fit what was typed, and a way on when none of them does. */
export function SuggestionList({ typed, near, choice }: SuggestionListProps): ReactNode {
  const { t } = useTranslation('places');
  const [choosingTown, setChoosingTown] = useState(false);
  return (
    <PlaceList
      typed={typed}
      near={near}
      emptyMessage={!choice.problem && t('noSuggestions')}
      disabled={choice.busy === 'suggestion'}
      onPick={(place) => choice.fromSuggestion(place, typed)}
    >
      {choice.problem === 'notFound' ? (
        <Button variant="secondary" label={t('town.choose')} onPress={() => setChoosingTown(true)} />
      ) : (
        <Button
          variant="quiet"
          label={t('useTyped')}
          busy={choice.busy === 'typed'}
          onPress={() => choice.fromTyped(typed)}
        />
      )}
      {choosingTown && (
        <TownSheet
          near={near}
          onPick={(town) => choice.fromTown(town, typed)}
          onClose={() => setChoosingTown(false)}
        />
      )}
    </PlaceList>
  );
}
