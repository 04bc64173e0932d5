import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../data/session';
import { Button } from '../../../ui/button';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/row';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { StreetPicture } from './street-picture';

const PROMISES = [
  { key: 'find', icon: MapPin },
  { key: 'book', icon: CalendarCheck },
  { key: 'follow', icon: ListChecks },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation(['welcome', 'common']);
  const { skipWelcome } = useSession();

  function lookAround(): void {
    skipWelcome();
    router.push('/');
  }
  return (
    <Screen
      footer={
        <>
          <Button label={t('signUp')} onPress={() => router.push('/sign-up')} />
          <Button label={t('signIn')} variant="secondary" onPress={() => router.push('/sign-in')} />
          <Button label={t('lookAround')} variant="quiet" onPress={lookAround} />
        </>
      }
    >
      <StreetPicture />
      <Stack gap={1} padY={1}>
        <Text variant="strong" color="primary">
          {t('common:appName')}
        </Text>
        <Text variant="title">{t('headline')}</Text>
      </Stack>
      <Stack>
        {PROMISES.map(({ key, icon }) => (
          <Row key={key} gap={3}>
            <Icon icon={icon} size="large" color="primary" />
            <Text grow>{t(key)}</Text>
          </Row>
        ))}
      </Stack>
    </Screen>
  );
}
