import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../data/session';
import { useStored } from '../../../data/use-stored';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/row';
import { TopBar } from '../../../ui/top-bar';

interface EmailDoubt {
  tone: 'primary' | 'waiting';
  title: string;
  email: string;
}

/** What to say of the user's address, until it is confirmed. */
export function useEmailDoubt(): EmailDoubt | null {
  const { t } = useTranslation('account');
  const { email, emailConfirmed, emailDisowned } = useUser();
  if (emailConfirmed) return null;
  return emailDisowned
    ? { email, tone: 'waiting', title: t('email.disowned') }
    : { email, tone: 'primary', title: t('email.unconfirmed') };
}

/** Shows the address above the first screen, where a slip of the thumb is noticed. It blocks nothing. */
export function EmailFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('account');
  const doubt = useEmailDoubt();
  const [dismissed, dismiss] = useStored<EmailDoubt>('email-doubt-dismissed');
  const isNew =
    dismissed !== undefined && (dismissed?.email !== doubt?.email || dismissed?.tone !== doubt?.tone);

  const reminder = doubt && isNew && (
    <Banner
      banner
      announce={false}
      icon={Mail}
      tone={doubt.tone}
      title={doubt.title}
      message={doubt.email}
      trailing={
        <Row gap={0}>
          <Button
            small
            variant="quiet"
            label={t('email.check')}
            onPress={() => router.push('/account/email')}
          />
          <IconButton icon={X} label={t('email.later')} onPress={() => dismiss(doubt)} />
        </Row>
      }
    />
  );
  return (
    <TopBar tone={doubt?.tone ?? 'primary'} content={reminder}>
      {children}
    </TopBar>
  );
}
