import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { SIZE, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  title: string;
  detail?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless it has this, which must then not be a control. */
  trailing?: ReactNode;
  strong?: boolean;
  danger?: boolean;
  onPress?: () => unknown;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, detail, icon, leading, trailing, strong = !!detail, danger, onPress, ...control } = props;
  const content = (
    <>
      {icon ? <Icon icon={icon} color={danger ? 'danger' : 'muted'} /> : leading}
      <Stack gap={0} grow>
        <Text variant={strong ? 'strong' : 'body'} color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {trailing === undefined ? onPress && <Icon icon={ChevronRight} /> : trailing}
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
