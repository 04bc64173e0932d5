import type { ModeratedAccount } from '@tradesman/contract/api/moderation';
import { UNNAMED } from '@tradesman/contract/text/account-names';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted, useFormats } from '../../text/formats';
import { Banner } from '../../ui/banner';
import { ListRow } from '../../ui/list-row';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { PersonAvatar } from '../photos/person-avatar';

interface AccountSummaryProps {
  account: ModeratedAccount;
  /** In place of the role. */
  kind?: string;
  note?: string;
  hasProfile?: boolean;
  menu?: ReactNode;
}

export function AccountSummary({
  account,
  kind,
  note,
  hasProfile = true,
  menu,
}: AccountSummaryProps): ReactNode {
  const { t } = useTranslation('moderation');
  const { language } = useFormats();
  const { id, role, displayName, photoUrl, isOperator, deleted, upheldReports } = account;
  return (
    <>
      <Row gap={1}>
        <Stack grow>
          <ListRow
            strong
            leading={<PersonAvatar name={displayName} photoUrl={photoUrl} size="small" />}
            title={displayName}
            detail={dotted(
              kind || UNNAMED[role][language],
              isOperator && t('operator.title'),
              note,
              upheldReports > 0 && t('accounts.upheld', { count: upheldReports }),
            )}
            trailing={menu ? null : undefined}
            onPress={
              role === 'tradesperson' && hasProfile && !deleted
                ? () => router.push(`/tradesperson/${id}`)
                : undefined
            }
          />
        </Stack>
        {menu}
      </Row>
      <Banner
        tone="danger"
        announce={false}
        title={t('accounts.suspended')}
        message={account.suspensionReason}
      />
    </>
  );
}
