import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedAddresses } from '../../../data/account';
import { useSession, useUser } from '../../../data/session';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Stack } from '../../../ui/stack';
import { showToast } from '../../../ui/toast';
import { PersonAvatar } from '../../photos/person-avatar';
import { AboutSection } from './about-section';
import { DeleteAccountButton } from './delete-account-button';
import { useEmailDoubt } from './email-frame';
import { NotificationsSwitch } from './notifications-switch';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation(['account', 'calendars', 'day', 'moderation']);
  const { signOut } = useSession();
  const { role, displayName, photoUrl, email, isOperator, suspensionReason } = useUser();
  const defaultAddress = useSavedAddresses().data?.items[0];
  const emailDoubt = useEmailDoubt();

  return (
    <Screen title={t('title')}>
      <Banner tone="danger" title={t('suspended')} message={suspensionReason} />
      {emailDoubt && (
        <Card divided>
          <ListRow
            icon={MailWarning}
            title={emailDoubt.title}
            detail={email}
            onPress={() => router.push('/account/email')}
          />
        </Card>
      )}
      <Card divided>
        <ListRow
          leading={<PersonAvatar name={displayName} photoUrl={photoUrl} size="medium" />}
          title={displayName}
          detail={t('profile.edit')}
          onPress={() => router.push('/account/profile')}
        />
        {role === 'customer' && (
          <ListRow
            strong
            icon={MapPin}
            title={t('addresses.title')}
            detail={defaultAddress?.line}
            onPress={() => router.push('/account/addresses')}
          />
        )}
        <NotificationsSwitch />
        {role === 'tradesperson' && (
          <ListRow
            icon={CalendarDays}
            title={t('calendars:title')}
            detail={t('calendars:purpose')}
            onPress={() => router.push('/pro/calendars')}
          />
        )}
        <ListRow
          icon={CalendarSync}
          title={t('day:feed.title')}
          detail={t('day:feed.purpose')}
          onPress={() => router.push('/account/calendar')}
        />
        <ListRow
          strong
          icon={Ban}
          title={t('moderation:blocked.title')}
          onPress={() => router.push('/account/blocked')}
        />
        {isOperator && (
          <ListRow
            strong
            icon={ShieldCheck}
            title={t('moderation:operator.title')}
            onPress={() => router.push('/operator')}
          />
        )}
      </Card>
      <Section title={t('signingIn')}>
        <Card divided>
          <ListRow
            strong={false}
            icon={AtSign}
            title={t('email.change')}
            detail={email}
            onPress={() => router.push('/account/email')}
          />
          <ListRow
            icon={KeyRound}
            title={t('password.change')}
            onPress={() => router.push('/account/password')}
          />
        </Card>
      </Section>
      <AboutSection />
      <Stack gap={2}>
        <Button variant="secondary" icon={LogOut} label={t('signOut')} onPress={signOut} />
        <DeleteAccountButton
          variant="quietDanger"
          onDeleted={() => showToast('success', t('deletion.done'))}
        />
      </Stack>
    </Screen>
  );
}
