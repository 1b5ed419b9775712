import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../styles/theme';

/** Four wanza leaves that form a cross. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={colors.primary} />
      <Path d="M48 46C35 37 35 23 48 15c13 8 13 22 0 31Z" fill={colors.leaf} />
      <Path
        d="M48 50c13 9 13 23 0 31-13-8-13-22 0-31ZM46 48c-9 13-23 13-31 0 8-13 22-13 31 0ZM50 48c9-13 23-13 31 0-8 13-22 13-31 0Z"
        fill={colors.onPrimary}
      />
    </Svg>
  );
}
