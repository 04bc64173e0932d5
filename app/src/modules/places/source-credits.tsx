import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaceSources } from '../../data/places';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useOpenLink } from '../../ui/use-open-link';

export function SourceCredits(): ReactNode {
  const { t } = useTranslation('places');
  const openLink = useOpenLink();
  const sources = usePlaceSources().data?.sources;
  if (!sources?.length) return null;
  return (
    <Row wrap justify="center" style={{ rowGap: 0 }}>
      <Text variant="small" color="muted">
        {t('credits')}
      </Text>
      {sources.map(({ name, licence, url }) => (
        <Touchable
          key={name}
          role="link"
          onPress={() => openLink(url)}
          style={{ minHeight: SIZE.touch, justifyContent: 'center' }}
        >
          <Text variant="small" color="primary">
            {licence ? `${name} (${licence})` : name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
