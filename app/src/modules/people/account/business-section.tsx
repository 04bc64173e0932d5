import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';

export function BusinessSection(): ReactNode {
  const { t } = useTranslation('account');
  const links = [
    { key: 'profile', icon: Wrench, path: '/pro/profile' },
    { key: 'availability', icon: Clock, path: '/pro/availability' },
    { key: 'busy', icon: CalendarOff, path: '/pro/busy' },
    { key: 'qualifications', icon: BadgeCheck, path: '/pro/qualifications' },
    { key: 'preview', icon: Eye, path: `/tradesperson/${useUser().id}` },
  ] as const;
  return (
    <Section title={t('business.title')}>
      <Card divided>
        {links.map(({ key, icon, path }) => (
          <ListRow key={key} icon={icon} title={t(`business.${key}`)} onPress={() => router.push(path)} />
        ))}
      </Card>
    </Section>
  );
}
