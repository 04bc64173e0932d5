import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { goBack } from './go-back';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { SIZE, space } from './tokens';

export interface ScreenHeaderProps {
  /** Large on a screen with no way back, and beside the arrow on the others. */
  title?: string;
  /** A quiet line above the title, such as today's date. */
  overline?: string;
  /** Shows the back arrow. A function takes the place of going back. */
  back?: boolean | (() => void);
  action?: ReactNode;
}

export function ScreenHeader({ title, overline, back, action }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation('ui');
  if (!title && !back && !action) return null;
  return (
    <Row gap={0} style={[styles.header, back ? styles.withBack : styles.large]}>
      {back && <IconButton icon={ChevronLeft} label={t('back')} onPress={back === true ? goBack : back} />}
      <Stack gap={0} grow>
        {!!overline && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {overline}
          </Text>
        )}
        {!!title && (
          <Text variant={back ? 'heading' : 'title'} level={1} numberOfLines={2}>
            {title}
          </Text>
        )}
      </Stack>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZE.touch, paddingEnd: space(2), paddingBottom: space(1) },
  withBack: { paddingStart: space(1), paddingTop: space(2) },
  large: { paddingStart: space(4), paddingTop: space(5) },
});
