import { QR_OPTIONS, qrOutline } from '@tradesman/contract/look/qr-code';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { COLORS, RADIUS, space } from './tokens';

const SIDES = { small: space(26), large: space(56) };

interface QrCodeProps {
  text: string;
  label: string;
  size: keyof typeof SIDES;
}

/** Dark on light in both themes, since some cameras cannot read the reverse. */
export function QrCode({ text, label, size }: QrCodeProps): ReactNode {
  const { viewBox, path } = useMemo(() => qrOutline(encode(text, QR_OPTIONS).data), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.ground}>
      <Svg width={SIDES[size]} height={SIDES[size]} viewBox={viewBox}>
        <Path d={path} fill={COLORS.light.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: RADIUS.control, backgroundColor: COLORS.light.card },
});
