import type { Tradesperson } from '@tradesman/contract/api/tradespeople';
import type { Position } from '@tradesman/contract/rules/distance';
import type { Trade } from '@tradesman/contract/rules/trades';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { allAround } from '../../data/on-call';
import { useJobReading, useSearch, type JobReading } from '../../data/search';
import { useSession } from '../../data/session';
import { useFormats } from '../../text/formats';
import { ChoiceChips } from '../../ui/choice-chips';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { PagedList } from '../../ui/paged-list';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { tradeChoices } from '../people/trade-choices';
import { ResultCard } from './result-card';

/** Without a service, none of theirs is the same job. */
export type ChooseOther = (tradespersonId: string, serviceId: string | undefined) => void;

interface OtherTradespeopleProps {
  insteadOf: Pick<Tradesperson, 'id' | 'trades'>;
  job: { serviceName?: string; description: string };
  /** The job was done and is due again, so its description and photos stay behind. */
  isDone?: boolean;
  near: Position;
  onChoose: ChooseOther;
  onOpenSearch?: () => void;
}

/** Who else of a job's own trade could take it, soonest first. */
export function OtherTradespeople({ job, ...props }: OtherTradespeopleProps): ReactNode {
  const reading = useJobReading([job.serviceName ?? '', job.description], allAround(props.near));
  return reading.data ? (
    <Others {...props} reading={reading.data} />
  ) : (
    <Stack padX={4} padY={2}>
      <Loaded query={reading} />
    </Stack>
  );
}

function Others(props: Omit<OtherTradespeopleProps, 'job'> & { reading: JobReading }): ReactNode {
  const { insteadOf, reading, isDone, near, onChoose, onOpenSearch } = props;
  const { t } = useTranslation('bookings');
  const formats = useFormats();
  const { skipWelcome } = useSession();
  const [trade, setTrade] = useState(tradeOfJob(reading.trades, insteadOf.trades));
  const search = useSearch(
    { ...allAround(near), trade, q: reading.text, sort: 'earliest' },
    { enabled: !!trade },
  );
  const pages = search.data?.pages.map(({ items }) => ({
    items: items.filter(({ id }) => id !== insteadOf.id),
  }));

  function openSearch(): void {
    onOpenSearch?.();
    skipWelcome();
    router.dismissTo('/');
  }

  const trades = [...new Set([...reading.trades, ...insteadOf.trades])];
  const chips = trades.length > 1 && (
    <ChoiceChips
      label={t('others.whichTrade')}
      options={tradeChoices(formats, trades)}
      value={trade}
      onChange={setTrade}
    />
  );
  return (
    <PagedList
      query={{ ...search, data: trade ? pages && { pages } : { pages: [] } }}
      header={
        <>
          {chips}
          {trade && (
            <Text color="muted">
              {isDone ? t('others.soonest') : `${t('others.carried')} ${t('others.soonest')}`}
            </Text>
          )}
        </>
      }
      renderItem={(result) => (
        <ResultCard
          result={result}
          onPress={() => onChoose(result.id, result.serviceFits ? result.service.id : undefined)}
        />
      )}
      empty={
        trade && (
          <EmptyState
            icon={SearchX}
            title={t('others.empty')}
            action={{ label: t('others.search'), onPress: openSearch }}
          />
        )
      }
    />
  );
}

/** Nothing when the job's words name no trade and the first tradesperson has several, so the customer is asked. */
function tradeOfJob(understood: Trade[], theirs: Trade[]): Trade | undefined {
  if (understood.length === 0) return theirs.length === 1 ? theirs[0] : undefined;
  return understood.find((trade) => theirs.includes(trade)) ?? understood[0];
}
