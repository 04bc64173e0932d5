import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import type { HomeSearch } from './use-home-search';

/** Says how the text was read, and offers the trades that it points to where they are not the ones listed. */
export function UnderstoodLine({ search }: { search: HomeSearch }): ReactNode {
  const { understood, isName, criteria, chooseTrade } = search;
  const { t } = useTranslation('search', { keyPrefix: 'understood' });
  const [first = '', second] = understood.map((trade) => t(`someone.${trade}`));
  const asJob = second ? t('twoTrades', { first, second }) : t('oneTrade', { first });
  const sentence = isName ? t('name') : asJob;
  useAnnouncement(sentence);

  const offered = isName || criteria.trade ? understood.filter((trade) => trade !== criteria.trade) : [];
  return (
    <Row gap={1} justify="between" wrap>
      <Text role="status" variant="small" color="muted">
        {sentence}
      </Text>
      {offered.map((trade) => (
        <Button
          key={trade}
          small
          variant="secondary"
          label={t(`show.${trade}`)}
          onPress={() => chooseTrade(trade)}
        />
      ))}
    </Row>
  );
}
