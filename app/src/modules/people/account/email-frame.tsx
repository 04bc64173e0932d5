import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUser } from '../../../data/session';
import { useStored } from '../../../data/use-stored';
import { Icon } from '../../../ui/icon';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/row';
import { Stack } from '../../../ui/stack';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { TopBar } from '../../../ui/top-bar';
import { Touchable } from '../../../ui/touchable';
import { useCramped } from '../../../ui/use-cramped';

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
  const doubt = useEmailDoubt();
  const [dismissed, dismiss] = useStored<EmailDoubt>('email-doubt-dismissed');
  const isNew =
    dismissed !== undefined && (dismissed?.email !== doubt?.email || dismissed?.tone !== doubt?.tone);

  const reminder = doubt && isNew && <Reminder {...doubt} onHide={() => dismiss(doubt)} />;
  return (
    <TopBar tone={doubt?.tone ?? 'primary'} content={reminder}>
      {children}
    </TopBar>
  );
}

function Reminder({ tone, title, email, onHide }: EmailDoubt & { onHide: () => void }): ReactNode {
  const { t } = useTranslation('account');
  const isCramped = useCramped();
  return (
    <Row gap={0}>
      <Touchable style={styles.words} onPress={() => router.push('/account/email')}>
        {!isCramped && <Icon icon={Mail} color={tone} />}
        <Stack gap={0} grow>
          <Text variant="smallStrong" color={tone} numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
          <Text variant="small" color={tone} numberOfLines={1} adjustsFontSizeToFit>
            {email}
          </Text>
        </Stack>
      </Touchable>
      <IconButton icon={X} label={t('email.later')} onPress={onHide} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    paddingStart: space(4),
    paddingVertical: space(1),
  },
});
