import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { RADIUS, SIZE, space, useColors } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

/** Side by side, with the gap between them. */
export const TWO_TILES = 2 * SIZE.thumbnail + space(2);

interface TileAction {
  label: string;
  onPress: () => unknown;
}

interface TileProps {
  action?: TileAction;
  /** A cross in the corner. */
  removal?: TileAction;
  /** Drawn as a place that waits for a photo. */
  vacant?: boolean;
  large?: boolean;
  children: ReactNode;
}

/** The square that holds a thumbnail, an upload, or the way to add one. */
export function Tile({ action, removal, vacant, large, children }: TileProps): ReactNode {
  const colors = useColors();
  const face = [
    styles.face,
    large && styles.large,
    vacant ? [styles.vacant, { borderColor: colors.strongOutline }] : { backgroundColor: colors.mutedTint },
  ];
  return (
    <View>
      {action ? (
        <Touchable aria-label={action.label} onPress={action.onPress} style={face}>
          {children}
        </Touchable>
      ) : (
        <View style={face}>{children}</View>
      )}
      {removal && (
        <Touchable aria-label={removal.label} onPress={removal.onPress} style={styles.corner}>
          <View style={[styles.cross, { backgroundColor: colors.card }]}>
            <Icon icon={X} size="small" color="text" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    minWidth: SIZE.thumbnail,
    minHeight: SIZE.thumbnail,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
  large: { minWidth: TWO_TILES, minHeight: TWO_TILES },
  vacant: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1),
    padding: space(1),
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  corner: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: SIZE.touch,
    height: SIZE.touch,
    alignItems: 'flex-end',
    padding: space(1),
  },
  cross: { padding: space(1.5), borderRadius: RADIUS.round },
});
