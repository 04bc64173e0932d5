import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

export function FeedLink({ url }: { url: string }): ReactNode {
  const { t } = useTranslation('day', { keyPrefix: 'feed' });

  async function copy(): Promise<void> {
    if (await setStringAsync(url)) showToast('success', t('copied'));
    else showToast('error', t('cannotCopy'));
  }

  const subscribe = (): Promise<void> =>
    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(() => showToast('error', t('cannotSubscribe')));

  return (
    <Card label={t('link')}>
      <Text variant="strong">{t('link')}</Text>
      <Text variant="small" color="primary" selectable>
        {url}
      </Text>
      <Text variant="small" color="muted">
        {t('linkHint')}
      </Text>
      <Button icon={Copy} label={t('copy')} onPress={copy} />
      <Button variant="secondary" label={t('subscribe')} onPress={subscribe} />
    </Card>
  );
}
