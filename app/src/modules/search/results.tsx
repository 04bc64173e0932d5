import { hazardIn } from '@tradesman/contract/rules/hazards';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { space } from '../../ui/tokens';
import { useWide } from '../../ui/use-wide';
import { SafetyAdvice } from '../places/safety/safety-advice';
import { AskOffer } from './ask-offer';
import { ResultCard } from './result-card';
import { ResultsMap } from './results-map';
import { UnderstoodLine } from './understood-line';
import type { HomeSearch } from './use-home-search';

// In a lower window, controls that stayed in place would leave no room for a list.
const ROOM_FOR_FIXED_CONTROLS = space(170);

const RESULTS_BEFORE_ASK_OFFER = 2;

interface ResultsProps {
  search: HomeSearch;
  controls: ReactNode;
  empty: ReactNode;
  /** In place of the list, or beside it in a wide window. */
  showsMap: boolean;
  onMapFail: () => void;
}

export function Results({ search, controls, empty, showsMap, onMapFail }: ResultsProps): ReactNode {
  const { query, results, typed, understood, description } = search;
  const { sort, ...filters } = query;
  const wide = useWide();
  const { height, fontScale } = useWindowDimensions();
  // Decided once: a keyboard shrinks the window, and moving the controls would take the focus from their text box.
  const [isLow] = useState(height / fontScale < ROOM_FOR_FIXED_CONTROLS);
  const showsList = wide || !showsMap;
  const controlsScroll = isLow && showsList;
  const aboutText = (understood.length > 0 || hazardIn(typed) !== null) && (
    <>
      <SafetyAdvice text={typed} position={query} />
      {understood.length > 0 && <UnderstoodLine search={search} />}
    </>
  );

  return (
    <>
      {!controlsScroll && (
        <Stack padX={4} style={styles.controls}>
          {controls}
          {!showsList && aboutText}
        </Stack>
      )}
      <Row gap={0} align="stretch" grow>
        {showsList && (
          <Stack grow style={showsMap && styles.besideMap}>
            <PagedList
              // Another search starts at the top.
              key={controlsScroll ? undefined : JSON.stringify(query)}
              query={results}
              header={
                (controlsScroll || aboutText) && (
                  <>
                    {controlsScroll && controls}
                    {aboutText}
                  </>
                )
              }
              skeleton={<Skeleton avatar />}
              empty={empty}
              renderItem={(result, index, all) => (
                <>
                  <ResultCard result={result} lat={query.lat} lon={query.lon} description={description} />
                  {index + 1 === Math.min(RESULTS_BEFORE_ASK_OFFER, all.length) && (
                    <AskOffer search={search} />
                  )}
                </>
              )}
            />
          </Stack>
        )}
        {showsMap && (
          <Stack grow padY={2} style={{ paddingEnd: space(4), paddingStart: showsList ? 0 : space(4) }}>
            <ResultsMap
              filters={filters}
              trade={query.trade ?? (understood.length === 1 ? understood[0] : undefined)}
              description={description}
              saysEmpty={!showsList && results.data?.pages[0]?.items.length === 0}
              onFail={onMapFail}
            />
          </Stack>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: space(2), paddingBottom: space(1) },
  besideMap: { maxWidth: space(110) },
});
