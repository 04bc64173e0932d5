import type { Enquiry } from '@tradesman/contract/api/enquiries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../../text/formats';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { StarIcon } from '../../../ui/stars';
import { Text } from '../../../ui/text';
import { RADIUS, space, useColors } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useCramped } from '../../../ui/use-cramped';
import { openQuotesOf, stageOf } from '../quotes/job-stage';
import { useQuoteWords } from '../quotes/use-quote-words';

type AskedJob = Enquiry['jobs'][number];

interface AnswerTabsProps {
  jobs: AskedJob[];
  value: string;
  onChange: (jobId: string) => void;
}

/** Each person's answer as a column: total, start, length and rating. A press shows theirs in full. */
export function AnswerTabs({ jobs, value, onChange }: AnswerTabsProps): ReactNode {
  const { t } = useTranslation('enquiries');
  const colors = useColors();
  const inColumns = !useCramped();
  const hasDates = jobs.some((job) => openQuotesOf(job).length > 0);
  return (
    <View
      role="tablist"
      aria-label={t('answers')}
      style={[styles.track, inColumns && styles.columns, { backgroundColor: colors.mutedTint }]}
    >
      {jobs.map((job) => (
        <Touchable
          key={job.id}
          role="tab"
          aria-selected={job.id === value}
          onPress={() => onChange(job.id)}
          style={[
            styles.tab,
            inColumns ? styles.column : styles.line,
            job.id === value && { backgroundColor: colors.card, borderColor: colors.outline },
          ]}
        >
          <Answer job={job} hasDates={hasDates} />
        </Touchable>
      ))}
    </View>
  );
}

function Answer({ job, hasDates }: { job: AskedJob; hasDates: boolean }): ReactNode {
  const { t } = useTranslation(['enquiries', 'search']);
  const formats = useFormats();
  const say = useQuoteWords();
  const stage = stageOf(job);
  const [quote] = openQuotesOf(job);
  const words = quote && say(quote);
  // The fee for a look is no price to set beside the others'.
  const total = quote?.lookOnly ? undefined : words?.total;
  const { ratingAvg, ratingCount } = job.standing;
  const small = { variant: 'small', color: 'muted', align: 'center' } as const;
  return (
    <>
      <Stack gap={1} justify="between" style={styles.top}>
        <Text variant="smallStrong" align="center" numberOfLines={2}>
          {job.tradesperson.displayName}
        </Text>
        <Text
          variant={total ? 'strong' : 'small'}
          color={total ? 'text' : stage === 'agreed' ? 'good' : 'muted'}
          align="center"
        >
          {total ?? t(`stage.${stage}`)}
        </Text>
      </Stack>
      {hasDates && <Text {...small}>{words ? (words.start ?? t('noDates')) : '–'}</Text>}
      {hasDates && <Text {...small}>{words?.length ?? '–'}</Text>}
      <Row gap={1} justify="center">
        {ratingAvg !== null && <StarIcon />}
        <Text {...small}>
          {ratingAvg === null ? t('search:result.new') : `${formats.rating(ratingAvg)} (${ratingCount})`}
        </Text>
      </Row>
    </>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1, gap: space(1) },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space(4) },
  track: { padding: INSET, borderRadius: RADIUS.control },
  tab: {
    paddingHorizontal: space(1),
    paddingVertical: space(2.5),
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'transparent',
    borderRadius: RADIUS.control - INSET,
  },
  top: { flexGrow: 1, width: '100%' },
});
