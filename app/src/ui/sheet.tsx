import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../device/device';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { RiseIn } from './rise-in';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { RADIUS, SIZE, space, useColors } from './tokens';
import { useWide } from './use-wide';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view below the content, for the main action. */
  footer?: ReactNode;
  /** Keeps one height whatever it holds, so that a search box stays put while its results change. */
  tall?: boolean;
  /** False for content that scrolls by itself. It then has no padding. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <Panel {...props} />
    </Overlay>
  );
}

function Panel({ title, onClose, footer, tall, scroll = true, children }: SheetProps): ReactNode {
  const { t } = useTranslation('ui');
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const { keyboard } = useDevice();
  const foot = (
    <View style={{ backgroundColor: colors.page, paddingBottom: insets.bottom }}>
      {footer && (
        <Stack gap={2} style={styles.footer}>
          {footer}
        </Stack>
      )}
    </View>
  );
  return (
    <keyboard.ShrinkingView
      enabled={!scroll}
      spare={insets.bottom}
      style={[styles.fill, { backgroundColor: colors.scrim }]}
    >
      {/* Not a Pressable, which would take the focus that belongs in the sheet. */}
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          // In a browser, the click that follows a touch would land on whatever the sheet covered.
          event.preventDefault();
          onClose();
        }}
      />
      <View style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + space(6) }]}>
        <RiseIn
          style={[
            styles.panel,
            wide && styles.floating,
            tall && styles.fill,
            { backgroundColor: colors.page },
          ]}
        >
          <Row style={styles.header}>
            <Text variant="heading" grow>
              {title}
            </Text>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          {scroll ? (
            <keyboard.FormScroll footer={foot} contentContainerStyle={styles.content}>
              {children}
            </keyboard.FormScroll>
          ) : (
            <>
              {children}
              {foot}
            </>
          )}
        </RiseIn>
      </View>
    </keyboard.ShrinkingView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', paddingBottom: space(6) },
  panel: {
    width: '100%',
    maxWidth: SIZE.column,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  floating: { maxWidth: 480, maxHeight: 720, borderRadius: RADIUS.sheet },
  header: { paddingStart: space(4), paddingEnd: space(2), paddingTop: space(3), paddingBottom: space(1) },
  content: { gap: space(4), paddingHorizontal: space(4), paddingTop: space(1), paddingBottom: space(4) },
  footer: { paddingHorizontal: space(4), paddingTop: space(2), paddingBottom: space(4) },
});
