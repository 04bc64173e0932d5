import type { Profile } from '@tradesman/contract/api/tradespeople';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Globe from 'lucide-react-native/icons/globe';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../data/connection';
import { useUser } from '../../../data/session';
import { useOwnProfile, usePageChange } from '../../../data/tradespeople';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { Loaded } from '../../../ui/loaded';
import { QrCode } from '../../../ui/qr-code';
import { Screen } from '../../../ui/screen';
import { Stack } from '../../../ui/stack';
import { SwitchRow } from '../../../ui/switch-row';
import { Text } from '../../../ui/text';
import { useSetupSteps } from '../../people/pro-setup/use-setup-steps';
import { useOwnLink } from './use-own-link';

export function LinkScreen(): ReactNode {
  const { t } = useTranslation('sharing');
  const query = useOwnProfile();
  const create = { label: t('createProfile'), onPress: () => router.replace('/pro/profile') };
  return (
    <Screen back title={t('title')} footer={query.data && <ShareButton profile={query.data} />}>
      <Loaded query={query}>
        {(profile) =>
          profile ? (
            <OwnLink profile={profile} />
          ) : (
            <EmptyState icon={Share2} title={t('none')} action={create} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function ShareButton({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('sharing');
  return <Button icon={Share2} label={t('shareLink')} onPress={useOwnLink(profile).share} />;
}

function OwnLink({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('sharing');
  const { copy, print } = useOwnLink(profile);
  const { suspensionReason } = useUser();
  const online = useOnline();
  const isBookable = useSetupSteps().every(({ done }) => done) && profile.active;
  const change = usePageChange();
  return (
    <>
      <Banner tone="waiting" message={suspensionReason ? t('suspended') : !isBookable && t('notBookable')} />
      <Card>
        <Stack align="center" gap={2}>
          <QrCode text={profile.pageUrl} label={t('qrCode')} size="large" />
          <Text variant="smallStrong" align="center" selectable>
            {profile.pageUrl}
          </Text>
          <Text variant="small" color="muted" align="center">
            {t('whatItShows')}
          </Text>
        </Stack>
      </Card>
      <Card divided>
        <ListRow strong icon={Copy} title={t('copy')} trailing={null} onPress={copy} />
        <ListRow strong icon={Printer} title={t('print')} disabled={!online} onPress={print} />
        <ListRow
          strong
          icon={Eye}
          title={t('preview')}
          onPress={() => router.push(`/tradesperson/${profile.userId}`)}
        />
        <SwitchRow
          icon={Globe}
          label={t('indexable')}
          hint={t('indexableHint')}
          value={!!(change.isPending ? change.variables.body : profile).indexable}
          disabled={!online}
          onChange={(indexable) => change.mutate({ body: { indexable } })}
        />
      </Card>
    </>
  );
}
