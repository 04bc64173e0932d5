import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import type { HomeSearch } from './use-home-search';

/** It takes along whatever has been chosen or typed. */
export function HelpNowButton({ search }: { search: HomeSearch }): ReactNode {
  const { t } = useTranslation('helpNow');
  const { criteria, understood, description } = search;
  const params = { trade: criteria.trade ?? understood[0], description };
  return (
    <Button
      small
      variant="quiet"
      icon={Siren}
      label={t('title')}
      onPress={() => router.push({ pathname: '/help', params })}
    />
  );
}
