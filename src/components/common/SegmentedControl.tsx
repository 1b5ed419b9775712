import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../styles/theme';
import { AppText } from './AppText';
import type { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, which only OptionSheet shows. */
  description?: string;
  icon?: Icon;
}

export interface ChoiceProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Two or three exclusive options side by side. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map(({ value: optionValue, label, icon: OptionIcon }) => {
        const isSelected = optionValue === value;
        const color = isSelected ? 'primary' : 'text';
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {OptionIcon && <OptionIcon size={18} color={colors[color]} />}
            <AppText preset="label" color={color} align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 8 },
  option: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: sizes.touchTarget,
    padding: 4,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.primaryTint },
});
