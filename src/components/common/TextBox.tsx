import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { type ColorName, colors, sizes } from '../../styles/theme';
import { getFontFamily, MAX_FONT_SCALE, textPresets } from '../../styles/typography';
import { controlStyle } from './Field';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  fill?: ColorName;
  hasError?: boolean;
  /** A multiline input then starts at one line, and grows with its text. */
  isCompact?: boolean;
}

/** A text input in its box, without a visible label. Forms use TextField. */
export function TextBox({
  leading,
  trailing,
  fill = 'surface',
  hasError,
  isCompact,
  onFocus,
  onBlur,
  ...props
}: TextBoxProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const fontFamily = getFontFamily(props.value || props.placeholder || '', 'Regular');
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors[fill] },
        isCompact && styles.compactBox,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        {...props}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontFamily },
          Boolean(leading) && styles.afterLeading,
          Boolean(trailing) && styles.beforeTrailing,
          props.multiline && styles.multiline,
          isCompact && styles.compactInput,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...controlStyle, flexDirection: 'row', alignItems: 'center' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  leading: { paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 12,
    paddingVertical: 0,
    fontSize: textPresets.input.fontSize,
    color: colors.text,
    includeFontPadding: false,
  },
  afterLeading: { paddingLeft: 8 },
  beforeTrailing: { paddingRight: 0 },
  multiline: {
    minHeight: 96,
    maxHeight: 168,
    paddingVertical: 12,
    lineHeight: textPresets.input.lineHeight,
    textAlignVertical: 'top',
  },
  compactBox: { minHeight: sizes.touchTarget },
  compactInput: { minHeight: sizes.touchTarget, maxHeight: 116, paddingVertical: 10 },
});
