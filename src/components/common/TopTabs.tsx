import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../styles/theme';
import { AppText } from './AppText';
import { labeledColumnStyles } from './layout';
import type { ChoiceProps } from './SegmentedControl';
import { Touchable } from './Touchable';

/** Underlined tabs, for a Header's children. */
export function TopTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              preset="label"
              align="center"
              style={labeledColumnStyles.label}
              color={isSelected ? 'primary' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: {
    ...labeledColumnStyles.column,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 4,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.primary },
});
