import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { usePlaceSources } from '../../data/places';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export function SourceCredits(): ReactNode {
  const { t } = useTranslation('places');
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
          onPress={() => Linking.openURL(url)}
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
