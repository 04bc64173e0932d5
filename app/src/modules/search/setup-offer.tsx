import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../data/account';
import { useStored } from '../../data/use-stored';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

/** Shown before the first search, until there is a saved address or the customer says no. */
export function SetupOffer(): ReactNode {
  const { t } = useTranslation('search');
  const [skipped, setSkipped] = useStored<true>('setup-skipped');
  const hasNoAddress = useSavedAddresses().data?.items.length === 0;
  if (!hasNoAddress || skipped !== null) return null;
  return (
    <Card>
      <Text color="muted">{t('setup.why')}</Text>
      <Row gap={2} wrap>
        <Button
          small
          variant="secondary"
          label={t('setup.start')}
          onPress={() => router.push('/profile-setup')}
        />
        <Button small variant="quiet" label={t('setup.skip')} onPress={() => setSkipped(true)} />
      </Row>
    </Card>
  );
}
