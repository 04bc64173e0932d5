import type { Message } from '@tradesman/contract/api/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../text/formats';
import { onDeviceClock } from '../../text/device-clock';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADIUS, space, useColors } from '../../ui/tokens';

interface MessageBubbleProps {
  message: Message;
  own: boolean;
  otherName: string;
}

export function MessageBubble({ message, own, otherName }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation('messages');
  const colors = useColors();
  const time = useFormats().time(onDeviceClock(message.createdAt));
  return (
    <Stack
      accessible
      role="article"
      aria-label={`${own ? t('you') : otherName}, ${time}. ${message.text}`}
      gap={0.5}
      padX={3}
      padY={2}
      style={[
        styles.bubble,
        own
          ? [styles.own, { backgroundColor: colors.primary }]
          : [styles.theirs, { backgroundColor: colors.card, borderColor: colors.line }],
      ]}
    >
      <Text selectable color={own ? 'onPrimary' : 'text'}>
        {message.text}
      </Text>
      <Text variant="small" color={own ? 'primaryTint' : 'muted'} align="right">
        {time}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '82%', borderRadius: RADIUS.card },
  own: { marginStart: 'auto', borderBottomEndRadius: space(1) },
  theirs: { borderBottomStartRadius: space(1), borderWidth: 1 },
});
