import type { Profile } from '@tradesman/contract/api/tradespeople';
import { router } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { QrCode } from '../../../ui/qr-code';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { space } from '../../../ui/tokens';
import { useOwnLink } from './use-own-link';

export function LinkCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('sharing');
  const { share } = useOwnLink(profile);
  return (
    <Card divided>
      <Row style={PULLED_IN}>
        <QrCode text={profile.pageUrl} label={t('qrCode')} size="small" />
        <Stack gap={0} grow>
          <ListRow title={t('title')} detail={t('purpose')} onPress={() => router.push('/pro/link')} />
          <Row style={[PULLED_IN, { marginTop: -space(3) }]}>
            <Button small variant="quiet" icon={Share2} label={t('share')} onPress={share} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

// The code and the button each bring a margin of their own.
const PULLED_IN = { marginStart: -space(2) };
