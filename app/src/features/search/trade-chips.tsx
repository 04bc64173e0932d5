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
import { MultiChoiceChips } from '../../ui/multi-choice-chips';
import type { CriteriaProps } from './criteria';

export const TRADE_ICONS: Record<Trade, LucideIcon> = {
  plumber: Droplets,
  mason: BrickWall,
  electrician: Zap,
  carpenter: Hammer,
  painter: PaintRoller,
  locksmith: KeyRound,
  other: Wrench,
};

/** At most one is on. They are check boxes all the same, since a radio button cannot be turned off. */
export function TradeChips({ criteria: { trade }, onChange }: CriteriaProps): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  return (
    <MultiChoiceChips
      label={t('trade')}
      hideLabel
      layout="scroll"
      options={TRADES.map((value) => ({
        value,
        label: t(`common:trades.${value}`),
        icon: TRADE_ICONS[value],
      }))}
      value={trade ? [trade] : []}
      onChange={(trades) => onChange({ trade: trades.find((ticked) => ticked !== trade) })}
    />
  );
}
