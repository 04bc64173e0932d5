import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useUnreadCount } from '../data/notifications';
import { useUserIfAny } from '../data/session';
import { CountDot } from '../ui/count-dot';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { SIZE, space, useColors } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

// With less for each tab, equal widths would cut a long label.
const ROOM_FOR_EQUAL_TABS = space(22.5);

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isCustomer = useUserIfAny()?.role !== 'tradesperson';
  const unread = useUnreadCount();
  const tabs = [
    isCustomer
      ? { route: 'index', label: t('tabs.search'), icon: Search }
      : { route: 'index', label: t('tabs.dashboard'), icon: LayoutDashboard },
    { route: 'bookings', label: t('tabs.bookings'), icon: CalendarDays },
    ...(isCustomer ? [] : [{ route: 'business', label: t('tabs.business'), icon: Briefcase }]),
    { route: 'inbox', label: t('tabs.inbox'), icon: Bell, unread },
    { route: 'account', label: t('tabs.account'), icon: User },
  ];
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale / tabs.length < ROOM_FOR_EQUAL_TABS ? 'auto' : 0;
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.line, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ route, ...tab }) => (
          <Tab
            key={route}
            {...tab}
            flexBasis={flexBasis}
            selected={state.routes[state.index]?.name === route}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  label: string;
  icon: LucideIcon;
  unread?: number;
  flexBasis: 'auto' | 0;
  selected: boolean;
  onPress: () => void;
}

function Tab({ label, icon, unread = 0, flexBasis, selected, onPress }: TabProps): ReactNode {
  const { t } = useTranslation();
  const color = selected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={unread > 0 ? t('tabs.unread', { tab: label, count: unread }) : label}
      onPress={onPress}
      style={[styles.tab, { flexBasis }]}
    >
      <Icon icon={icon} size="large" color={color} />
      <CountDot count={unread} style={styles.count} />
      <Text variant={selected ? 'smallStrong' : 'small'} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZE.column },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space(0.5),
    paddingVertical: space(2),
  },
  count: { top: space(1), left: '52%' },
});
