import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { SIZE, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';
import { useCramped } from './use-cramped';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  title: string;
  detail?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Words at its end, such as a price. With large text they go below the title. */
  aside?: ReactNode;
  /** A row that can be pressed ends in a chevron unless it has this or an aside, which must then not be a control. */
  trailing?: ReactNode;
  strong?: boolean;
  danger?: boolean;
  onPress?: () => unknown;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    detail,
    icon,
    leading,
    aside,
    trailing,
    strong = !!detail,
    danger,
    onPress,
    ...control
  } = props;
  const isCramped = useCramped();
  const chevron = onPress && aside === undefined && <Icon icon={ChevronRight} />;
  const content = (
    <>
      {icon && !isCramped ? <Icon icon={icon} color={danger ? 'danger' : 'muted'} /> : leading}
      <Stack gap={0} grow>
        <Text variant={strong ? 'strong' : 'body'} color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
        {isCramped && !!aside && <Row>{aside}</Row>}
      </Stack>
      {!isCramped && aside}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...control}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: SIZE.control,
    paddingVertical: space(3),
  },
});
