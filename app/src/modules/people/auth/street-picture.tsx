import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { RADIUS, space, useColors, type Tone } from '../../../ui/tokens';

/** A van pulling up at the house that booked it. It takes whatever height the screen has to spare. */
export function StreetPicture(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryTint }]}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 360 300"
        preserveAspectRatio="xMidYMax meet"
      >
        <Circle cx={304} cy={46} r={22} fill={colors.star} />
        <Path d="M250 72a11 11 0 0 1 4-21a16 16 0 0 1 30 1a10 10 0 0 1 4 20z" fill={colors.card} />
        <Path d="M30 56a9 9 0 0 1 3-18a14 14 0 0 1 26 1a9 9 0 0 1 4 17z" fill={colors.card} />
        {/* Above the drawing, so it shows only on a tall screen. */}
        <Path d="M186-44a10 10 0 0 1 4-19a15 15 0 0 1 28 1a9 9 0 0 1 4 18z" fill={colors.card} />
        <House x={14} floors={1} tone="waiting" />
        <House x={102} floors={2} tone="primary" />
        <House x={190} floors={1} tone="indigo" />
        <Tree x={318} />
        {/* Wider than the drawing, so that the road reaches the edges of any frame. */}
        <Rect x={-600} y={256} width={1560} height={44} fill={colors.outline} />
        <Rect x={-600} y={256} width={1560} height={9} fill={colors.line} />
        <Van />
        <BookedPin />
      </Svg>
    </View>
  );
}

function House({ x, floors, tone }: { x: number; floors: number; tone: Tone }): ReactNode {
  const colors = useColors();
  const eaves = 196 - floors * 38;
  const [wall, glass] =
    tone === 'primary' ? [colors.card, colors.primaryTint] : [colors[`${tone}Tint`], colors.card];
  const upstairs = Array.from({ length: floors }, (_, floor) => eaves + 14 + floor * 38);
  const windows = [...upstairs.flatMap((y) => [`M14 ${y}`, `M48 ${y}`]), 'M48 214'];
  return (
    <G transform={`translate(${x} 0)`} stroke={colors[tone]} strokeWidth={2} strokeLinejoin="round">
      <Rect x={58} y={eaves - 30} width={10} height={24} fill={wall} />
      <Rect x={0} y={eaves} width={82} height={256 - eaves} fill={wall} />
      <Path d={`M-3 ${eaves}l44-32l44 32z`} fill={colors[tone]} />
      <Path d={windows.map((corner) => `${corner}h20v24h-20zm10 0v24m-10-13h20`).join('')} fill={glass} />
      <Path d="M14 256v-32a10 10 0 0 1 20 0v32z" fill={colors[tone]} />
      <Circle cx={29} cy={238} r={1.8} fill={wall} stroke="none" />
    </G>
  );
}

function Tree({ x }: { x: number }): ReactNode {
  const colors = useColors();
  return (
    <G transform={`translate(${x} 0)`} stroke={colors.good} strokeWidth={2} strokeLinecap="round">
      <Rect x={-24} y={132} width={48} height={80} rx={24} fill={colors.goodTint} />
      <Path d="M0 256v-96m0 32l12-12m-12 0l-10-10" fill="none" />
    </G>
  );
}

function Van(): ReactNode {
  const colors = useColors();
  return (
    <G transform="translate(196 222)" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M4-14h96M4-5h96M14-14v14m19-14v9m19-9v9m19-9v9m17-9v14"
        stroke={colors.starEdge}
        strokeWidth={2.5}
        fill="none"
      />
      <Path d="M8 0h86q7 0 11 6l14 21l12 4q7 2 7 10v9q0 6-6 6H6q-6 0-6-6V8q0-8 8-8z" fill={colors.primary} />
      <Path d="M82 8h13q2 0 3 2l11 17H82z" fill={colors.primaryTint} />
      <Rect x={130} y={36} width={8} height={7} rx={3} fill={colors.star} />
      <Path
        d="M14 21a7 7 0 1 1 0 10m12-5h28m12-5a7 7 0 1 0 0 10"
        stroke={colors.onPrimary}
        strokeWidth={5}
        fill="none"
      />
      {[30, 108].map((cx) => (
        <Circle key={cx} cx={cx} cy={56} r={8.5} fill={colors.card} stroke={colors.text} strokeWidth={7} />
      ))}
    </G>
  );
}

function BookedPin(): ReactNode {
  const colors = useColors();
  return (
    <G transform="translate(143 80)" strokeLinecap="round" strokeLinejoin="round">
      <Path d="M0 0c-12-13-23-24-23-39a23 23 0 0 1 46 0c0 15-11 26-23 39z" fill={colors.primary} />
      <Path d="M-10-39l7 7l13-14" stroke={colors.onPrimary} strokeWidth={4.5} fill="none" />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: space(40),
    maxHeight: space(110),
    marginTop: space(2),
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
});
