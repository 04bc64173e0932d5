import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../../data/availability';
import { useOwnProfile } from '../../../data/tradespeople';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { UnfitServices } from './unfit-services';
import { useSetupSteps, type SetupStep } from './use-setup-steps';

/** Whatever stands between a tradesperson and their next booking. Draws nothing once nothing does. */
export function SetupChecklist(): ReactNode {
  const { t } = useTranslation('tradespeople', { keyPrefix: 'checklist' });
  const profile = useOwnProfile().data;
  const hours = useOwnAvailability().data;
  const needed = useSetupSteps();
  const link = { name: 'link', path: '/pro/link', done: !!profile?.linkShared } as const;
  const steps = [...needed, link];

  if (needed.some(({ done }) => !done)) return <Checklist steps={steps} shown={steps} />;
  if (profile?.active === false) {
    return (
      <Banner
        tone="waiting"
        message={t('paused')}
        trailing={
          <Button small variant="quiet" label={t('change')} onPress={() => router.push('/pro/profile')} />
        }
      />
    );
  }
  const isLinkDue = needed.length > 0 && !link.done && !profile?.everBooked;
  return (
    <>
      {hours && <UnfitServices hours={hours} />}
      {/* Alone, so that it does not push today's jobs out of sight. */}
      {isLinkDue && <Checklist steps={steps} shown={[link]} />}
    </>
  );
}

function Checklist({ steps, shown }: { steps: SetupStep[]; shown: SetupStep[] }): ReactNode {
  const { t } = useTranslation('tradespeople', { keyPrefix: 'checklist' });
  const progress = { done: steps.filter(({ done }) => done).length, all: steps.length };
  return (
    <Section title={t('title')} hint={t('progress', progress)}>
      <Card divided>
        {shown.map(({ name, path, done }) => (
          <ListRow
            key={name}
            title={t(name)}
            detail={done ? t('done') : t(`${name}Hint`)}
            onPress={() => router.push(path)}
            leading={<Icon size="large" icon={done ? CircleCheck : Circle} color={done ? 'good' : 'muted'} />}
          />
        ))}
      </Card>
    </Section>
  );
}
