import type { SearchPage, SearchResult } from '@tradesman/contract/api/search';
import { MAX_PEOPLE_ASKED } from '@tradesman/contract/rules/enquiries';
import { sayRates } from '@tradesman/contract/text/rates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Loaded, type QueryState } from '../../../ui/loaded';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { Skeleton } from '../../../ui/skeleton';
import { Stack } from '../../../ui/stack';
import { TickBox } from '../../../ui/tick-box';
import { showToast } from '../../../ui/toast';
import { CallButton } from '../../people/call-button';
import { useSayRating } from '../../people/use-say-rating';

interface PeopleOnCallProps {
  /** Undefined until both the trade and the place are known. */
  query: QueryState<SearchPage> | undefined;
  value: string[];
  onChange: (ids: string[]) => void;
}

export function PeopleOnCall({ query, value, onChange }: PeopleOnCallProps): ReactNode {
  const { t } = useTranslation('helpNow', { keyPrefix: 'ask' });
  const formats = useFormats();
  const sayRating = useSayRating();

  // A fourth person's row is not dimmed, since their fee must stay easy to read.
  function toggle(id: string): void {
    if (value.includes(id)) onChange(value.filter((other) => other !== id));
    else if (value.length < MAX_PEOPLE_ASKED) onChange([...value, id]);
    else showToast('info', t('untickFirst'));
  }

  function drawPerson(person: SearchResult): ReactNode {
    const { id, displayName: name, onCall } = person;
    const isChosen = value.includes(id);
    const standing = dotted(sayRating({ ...person, checked: false }), formats.distance(person.distanceKm));
    return (
      <Row key={id}>
        <Stack grow>
          <ListRow
            role="checkbox"
            aria-checked={isChosen}
            leading={<TickBox ticked={isChosen} />}
            title={name}
            detail={[standing, onCall && sayRates(onCall, formats)].join('\n')}
            trailing={null}
            onPress={() => toggle(id)}
          />
        </Stack>
        <CallButton person={{ name, phone: onCall?.phone ?? null }} />
      </Row>
    );
  }

  if (!query) return <Section title={t('onCall')} hint={t('notYet')} />;
  const hasMore = (query.data?.items.length ?? 0) > MAX_PEOPLE_ASKED;
  return (
    <Section title={t('onCall')} hint={hasMore ? t('upToThree') : undefined}>
      <Loaded query={query} skeleton={<Skeleton count={1} />}>
        {({ items }) => <Card divided>{items.map(drawPerson)}</Card>}
      </Loaded>
    </Section>
  );
}
