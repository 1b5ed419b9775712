import { Children, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type ColorName, colors } from '../../styles/theme';
import {
  type FontWeight,
  getFontFamily,
  MAX_FONT_SCALE,
  type TextPreset,
  textPresets,
} from '../../styles/typography';

interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

/** The app's only text component. It shrinks and wraps inside a Row. */
export function AppText({
  preset = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { weight: presetWeight, ...metrics } = textPresets[preset];
  const fontFamily = getFontFamily(
    Children.toArray(props.children).join(''),
    weight ?? presetWeight,
  );
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.text, metrics, { fontFamily, color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, includeFontPadding: false } });
