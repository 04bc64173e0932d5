import type { Position } from '@tradesman/contract/rules/distance';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../ui/tokens';
import { MapFrame } from './map-frame';
import { useViewport } from './use-viewport';

/** A still picture of the area that a tradesperson serves. Their base is often a home, so it gets no pin. */
export function ServiceAreaMap({ base, radiusKm }: { base: Position; radiusKm: number }): ReactNode {
  const { t } = useTranslation('search');
  const area = { ...base, radiusKm };
  const viewport = useViewport(area);
  const [failed, setFailed] = useState(false);
  if (failed) return null;
  return (
    <MapFrame
      label={t('map.serviceArea', { km: radiusKm })}
      viewport={viewport}
      height={space(48)}
      interactive={false}
      area={area}
      onFail={() => setFailed(true)}
    />
  );
}
