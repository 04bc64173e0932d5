import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Banner } from '../../ui/banner';
import { Columns } from '../../ui/columns';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SegmentedControl } from '../../ui/segmented-control';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useCramped } from '../../ui/use-cramped';
import { useWide } from '../../ui/use-wide';
import { AddressSheet } from '../places/address-sheet';
import { SafetyAdvice } from '../places/safety/safety-advice';
import { useSearchPoint } from '../places/use-search-point';
import { FilterButton } from './filter-button';
import { HelpNowButton } from './help-now-button';
import { LocationLine, LocationPrompt } from './location-line';
import { NoResults } from './no-results';
import { Results } from './results';
import { SetupOffer } from './setup-offer';
import { SortButton } from './sort-button';
import { TradeChips } from './trade-chips';
import { useCountUnmetSearch } from './use-count-unmet-search';
import { useHomeSearch } from './use-home-search';

const VIEWS = ['list', 'map'] as const;

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('search');
  const wide = useWide();
  const isCramped = useCramped();
  const { point, choose } = useSearchPoint();
  const [choosingPlace, setChoosingPlace] = useState(false);
  const search = useHomeSearch(point);
  useCountUnmetSearch(search);
  const [pickedView, setView] = useState<'list' | 'map' | 'mapFailed'>();
  const view = pickedView ?? (wide ? 'map' : 'list');
  const picks = { criteria: search.criteria, onChange: search.onChange };

  const heading = (
    <Stack gap={0}>
      <Columns gap={1}>
        <Stack grow>
          <LocationLine point={point} onPress={() => setChoosingPlace(true)} />
        </Stack>
        <HelpNowButton search={search} />
      </Columns>
      {(wide || view !== 'map') && <Text variant="title">{t('title')}</Text>}
    </Stack>
  );
  const question = (
    <>
      {heading}
      <SearchField
        clearable
        hideLabel
        label={t('box.label')}
        placeholder={t('box.placeholder')}
        value={search.text}
        onChangeText={search.setText}
      />
      <TradeChips search={search} hasRoom={!point && !isCramped} />
    </>
  );
  const controls = (
    <Stack>
      {question}
      <Row gap={1} justify="between" wrap>
        <Row gap={2} wrap>
          <FilterButton {...picks} />
          <SortButton {...picks} />
        </Row>
        <SegmentedControl
          compact
          label={t('view.label')}
          options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view === 'map' ? 'map' : 'list'}
          onChange={setView}
        />
      </Row>
      <Banner tone="waiting" announce message={view === 'mapFailed' && t('map.failed')} />
    </Stack>
  );

  return (
    <Screen scroll={false} wide={wide && view === 'map' && point !== null}>
      {point ? (
        <Results
          search={search}
          controls={controls}
          empty={<NoResults search={search} onMove={() => setChoosingPlace(true)} />}
          showsMap={view === 'map'}
          onMapFail={() => setView('mapFailed')}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <Stack padX={4} padY={2}>
            {point === null ? question : heading}
            <SafetyAdvice text={search.typed} position={null} />
            {point === null ? <LocationPrompt onPress={() => setChoosingPlace(true)} /> : <Skeleton avatar />}
            <SetupOffer />
          </Stack>
        </ScrollView>
      )}
      {choosingPlace && (
        <AddressSheet
          title={t('location.title')}
          acceptsTown
          near={point ?? undefined}
          onPick={choose}
          onClose={() => setChoosingPlace(false)}
        />
      )}
    </Screen>
  );
}
