import { TRADES, type Trade } from '@tradesman/contract/rules/trades';
import type { LucideIcon } from 'lucide-react-native';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Droplets from 'lucide-react-native/icons/droplets';
import Hammer from 'lucide-react-native/icons/hammer';
import KeyRound from 'lucide-react-native/icons/key-round';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../ui/chip-group';
import type { HomeSearch } from './use-home-search';

export const TRADE_ICONS: Record<Trade, LucideIcon> = {
  plumber: Droplets,
  mason: BrickWall,
  electrician: Zap,
  carpenter: Hammer,
  painter: PaintRoller,
  locksmith: KeyRound,
  other: Wrench,
};

/** The trades on show: the chosen one, or else those understood. A tap chooses one, and a second tap lets it go. */
export function TradeChips({ search, hasRoom }: { search: HomeSearch; hasRoom: boolean }): ReactNode {
  const { criteria, understood, isName, chooseTrade } = search;
  const { t } = useTranslation(['search', 'common']);
  return (
    <ChipGroup
      chipRole="checkbox"
      label={t('trade')}
      hideLabel
      layout={hasRoom ? 'wrap' : 'scroll'}
      options={TRADES.map((value) => ({
        value,
        label: t(`common:trades.${value}`),
        icon: TRADE_ICONS[value],
      }))}
      isSelected={(trade) =>
        criteria.trade ? trade === criteria.trade : !isName && understood.includes(trade)
      }
      onPress={(trade) => chooseTrade(trade === criteria.trade ? undefined : trade)}
    />
  );
}
