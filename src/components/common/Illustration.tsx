import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, type Tone, tones } from '../../styles/theme';
import type { Icon } from './Icon';

const WIDTH = 168;
const HEIGHT = 128;
/** Below this window height the picture shrinks, so that the action under it stays in view. */
const COMPACT_WINDOW_HEIGHT = 640;
const COMPACT_SCALE = 0.625;

/** The two-tone picture of an empty, pending, success or error state: an icon between wanza leaves. */
export function Illustration({
  icon: StateIcon,
  tone = 'primary',
}: {
  icon: Icon;
  tone?: Tone;
}): ReactElement {
  const { fill, text } = tones[tone];
  const scale = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? COMPACT_SCALE : 1;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d="M42 112C18 114 4 98 4 78c22 0 38 12 38 34Z" fill={text} opacity={0.18} />
        <Path d="M124 114c20 4 36-8 40-26-20-4-36 6-40 26Z" fill={text} opacity={0.28} />
        <Circle cx={84} cy={64} r={60} fill={fill} />
        <Circle cx={84} cy={64} r={42} fill={colors.surface} />
        <Circle cx={18} cy={38} r={4} fill={text} opacity={0.28} />
        <Path
          d="M150 16v12M144 22h12"
          stroke={text}
          strokeWidth={3}
          strokeLinecap="round"
          opacity={0.45}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <StateIcon size={46 * scale} color={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  icon: { alignItems: 'center', justifyContent: 'center' },
});
