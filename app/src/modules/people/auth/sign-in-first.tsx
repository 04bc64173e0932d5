import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';

const TABS = [
  { name: 'bookings', icon: CalendarDays },
  { name: 'inbox', icon: Bell },
  { name: 'account', icon: User },
] as const;

/** What a guest sees in place of a tab or a screen that needs an account. That shows once they have signed in. */
export function SignInFirst(props: { tab?: string }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const tab = TABS.find(({ name }) => name === props.tab);
  const subject = tab?.name ?? 'link';
  return (
    <Screen
      back={!tab}
      title={tab ? t(`common:tabs.${tab.name}`) : t('common:appName')}
      footer={
        <>
          <Button label={t('signIn.title')} onPress={() => router.push('/sign-in')} />
          <Button label={t('signUp.title')} variant="secondary" onPress={() => router.push('/sign-up')} />
        </>
      }
    >
      <EmptyState
        icon={tab?.icon ?? User}
        title={t(`signInFirst.${subject}.title`)}
        message={t(`signInFirst.${subject}.detail`)}
      />
    </Screen>
  );
}
