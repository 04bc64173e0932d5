import { MAX_ADDRESS_QUERY_LENGTH } from '@tradesman/contract/api/places';
import type { Position } from '@tradesman/contract/rules/distance';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SearchField } from '../../ui/search-field';
import { SettingsButton } from '../../ui/settings-button';
import { Sheet } from '../../ui/sheet';
import type { Address } from './address';
import { CheckSheet } from './check-sheet';
import { SavedAddressList } from './saved-address-list';
import { SourceCredits } from './source-credits';
import { SuggestionList } from './suggestion-list';
import { useAddressChoice } from './use-address-choice';

export interface AddressOptions {
  /** For a place to search around. Otherwise the user is led on to a street line and an exact position. */
  acceptsTown?: boolean;
  /** False where a saved address is itself being entered. */
  offersSaved?: boolean;
  /** Suggestions around here come first. */
  near?: Position;
}

interface AddressSheetProps extends AddressOptions {
  title: string;
  onPick: (address: Address) => void;
  /** Also called after `onPick`. */
  onClose: () => void;
  /** Other choices, shown until something is typed. */
  children?: ReactNode;
}

export function AddressSheet(props: AddressSheetProps): ReactNode {
  const { title, acceptsTown = false, offersSaved = true, near, onPick, onClose, children } = props;
  const { t } = useTranslation('places');
  const [text, setText] = useState('');
  const typed = text.trim();

  function pick(address: Address): void {
    onPick(address);
    onClose();
  }
  const choice = useAddressChoice(pick, acceptsTown, near);

  if (choice.draft) {
    return (
      <CheckSheet
        address={choice.draft}
        backLabel={t('confirm.back')}
        onConfirm={pick}
        onClose={choice.startOver}
      />
    );
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <SearchField
        label={t('search')}
        hideLabel
        placeholder={t(acceptsTown ? 'townOrAddress' : 'fullAddress')}
        value={text}
        onChangeText={(next) => {
          setText(next);
          choice.startOver();
        }}
        maxLength={MAX_ADDRESS_QUERY_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="street-address"
      />
      {choice.problem && (
        <Banner
          tone="waiting"
          announce
          title={t(`problems.${choice.problem}.title`)}
          message={t(`problems.${choice.problem}.advice`)}
          trailing={choice.problem === 'denied' && <SettingsButton />}
        />
      )}
      {typed ? (
        <SuggestionList typed={typed} near={near} choice={choice} />
      ) : (
        <>
          <Button
            variant="secondary"
            icon={LocateFixed}
            label={t('useLocation')}
            busy={choice.busy === 'location'}
            onPress={choice.fromLocation}
          />
          {offersSaved && <SavedAddressList onPick={pick} />}
          {children}
        </>
      )}
      <SourceCredits />
    </Sheet>
  );
}
