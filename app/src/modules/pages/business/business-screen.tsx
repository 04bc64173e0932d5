import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../../data/tradespeople';
import { dotted } from '../../../text/formats';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Loaded } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { TakingsCards } from '../../billing/takings/takings-cards';
import { useCalendarsSummary } from '../../calendars/use-calendars-summary';
import { LinkCard } from './link-card';
import { OnCallSwitch } from './on-call-switch';
import {
  useClientsSummary,
  useHoursSummary,
  useProfileSummary,
  useQualificationsSummary,
} from './use-summaries';

export function BusinessScreen(): ReactNode {
  const { t } = useTranslation(['business', 'clients', 'common', 'invoices']);
  const queries = useQueryClient();
  const ownProfile = useOwnProfile();
  return (
    <Screen title={t('common:tabs.business')} onRefresh={() => queries.invalidateQueries()}>
      <TakingsCards />
      <Loaded query={ownProfile}>{(profile) => profile && <LinkCard profile={profile} />}</Loaded>
      <Card divided>
        <ListRow
          strong
          icon={Users}
          title={t('clients:title')}
          detail={useClientsSummary()}
          onPress={() => router.push('/pro/clients')}
        />
        <ListRow
          strong
          icon={Wrench}
          title={t('profile')}
          detail={useProfileSummary()}
          onPress={() => router.push('/pro/profile')}
        />
        <ListRow
          strong
          icon={CalendarClock}
          title={t('availability')}
          detail={dotted(useHoursSummary(), useCalendarsSummary())}
          onPress={() => router.push('/pro/availability')}
        />
        <ListRow
          strong
          icon={BadgeCheck}
          title={t('qualifications')}
          detail={useQualificationsSummary()}
          onPress={() => router.push('/pro/qualifications')}
        />
        <ListRow
          icon={Landmark}
          title={t('invoices:details.title')}
          detail={t('invoices:details.purpose')}
          onPress={() => router.push('/pro/business-details')}
        />
      </Card>
      {ownProfile.data && <OnCallSwitch profile={ownProfile.data} />}
    </Screen>
  );
}
