import type { Trade } from '../rules/trades';
import type { Translated } from './language';

export const TRADE_NAMES: Translated<Record<Trade, string>> = {
  en: {
    plumber: 'Plumber',
    mason: 'Mason',
    electrician: 'Electrician',
    carpenter: 'Carpenter',
    painter: 'Painter',
    locksmith: 'Locksmith',
    other: 'Other',
  },
  fr: {
    plumber: 'Plombier',
    mason: 'Maçon',
    electrician: 'Électricien',
    carpenter: 'Menuisier',
    painter: 'Peintre',
    locksmith: 'Serrurier',
    other: 'Autre',
  },
};
