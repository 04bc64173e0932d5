import type { Message } from '@tradesman/contract/api/messages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dotted, useFormats } from '../../text/formats';
import { onDeviceClock } from '../../text/device-clock';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { RADIUS, space, useColors } from '../../ui/tokens';
import { PhotoStrip } from '../photos/photo-strip';
import { TWO_TILES } from '../photos/tile';

interface MessageBubbleProps {
  message: Message;
  own: boolean;
  otherName: string;
}

export function MessageBubble({ message, own, otherName }: MessageBubbleProps): ReactNode {
  const { t } = useTranslation('messages');
  const colors = useColors();
  const time = useFormats().time(onDeviceClock(message.createdAt));
  const { text, photoUrls } = message;
  const said = useSayMessage()(message);
  return (
    <Stack
      style={[
        styles.bubble,
        own
          ? [styles.own, { backgroundColor: colors.primary, borderColor: colors.primary }]
          : [styles.theirs, { backgroundColor: colors.card, borderColor: colors.line }],
      ]}
    >
      <Stack gap={0} style={photoUrls.length > 0 && styles.asWideAsPhotos}>
        <PhotoStrip urls={photoUrls} large={photoUrls.length === 1} deletable={own} />
        <Stack
          accessible
          role="article"
          aria-label={`${own ? t('you') : otherName}, ${time}. ${said}`}
          gap={0.5}
          padX={2}
          padY={1}
        >
          {!!text && (
            <Text selectable color={own ? 'onPrimary' : 'text'}>
              {text}
            </Text>
          )}
          <Text variant="small" color={own ? 'primaryTint' : 'muted'} align="right">
            {time}
          </Text>
        </Stack>
      </Stack>
    </Stack>
  );
}

/** A message in words alone, for a screen reader. */
export function useSayMessage(): (message: Message) => string {
  const { t } = useTranslation('messages');
  return ({ text, photoUrls: { length: count } }) => dotted(count > 0 && t('photos', { count }), text);
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '82%', padding: space(1), borderRadius: RADIUS.card, borderWidth: 1 },
  asWideAsPhotos: { width: TWO_TILES },
  own: { marginStart: 'auto', borderBottomEndRadius: space(1) },
  theirs: { borderBottomStartRadius: space(1) },
});
