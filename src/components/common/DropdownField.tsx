import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { colors, radii } from '../../styles/theme';
import { getFontFamily, MAX_FONT_SCALE, textPresets } from '../../styles/typography';
import { AppText } from './AppText';
import { controlStyle, Field, type FieldProps } from './Field';
import type { ChoiceProps, Option } from './SegmentedControl';

/** Six and a half options, so that the list visibly scrolls. */
const MAX_LIST_HEIGHT = 316;

function renderChevron(): ReactElement {
  return <ChevronDown size={20} color={colors.primary} style={styles.chevron} />;
}

function renderOption({ label }: Option<unknown>, isSelected?: boolean): ReactElement {
  return (
    <AppText preset="input" weight={isSelected ? 'Bold' : undefined} style={styles.option}>
      {label}
    </AppText>
  );
}

/** A compact choice from a long list of short labels. Its screen reader support is in patches/. */
export function DropdownField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>): ReactElement {
  const { t } = useTranslation();
  const placeholder = t('common.choose');
  const text = options.find(option => option.value === value)?.label ?? placeholder;
  const fontFamily = getFontFamily(placeholder, 'Regular');
  return (
    <Field {...field}>
      <Dropdown
        accessibilityLabel={`${field.label}: ${text}`}
        flatListProps={{ accessibilityLabel: field.label }}
        data={options}
        labelField="label"
        valueField="value"
        value={value}
        placeholder={placeholder}
        maxHeight={MAX_LIST_HEIGHT}
        autoScroll={false}
        // At the bottom of a sheet, `auto` opens downwards with room for one option.
        dropdownPosition="top"
        inverted={false}
        onChange={(option: Option<Value>) => onChange(option.value)}
        renderItem={renderOption}
        renderRightIcon={renderChevron}
        activeColor={colors.primaryTint}
        style={[controlStyle, Boolean(field.error) && styles.invalid]}
        containerStyle={styles.list}
        selectedTextProps={{ numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }}
        selectedTextStyle={[styles.text, { fontFamily }]}
        placeholderStyle={[styles.text, { fontFamily, color: colors.textSecondary }]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // Only the text and the chevron take presses, so the spacing is theirs and not the box's.
  chevron: { marginVertical: 14, marginRight: 12 },
  invalid: { borderColor: colors.danger },
  list: {
    minWidth: 180,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.control,
  },
  option: { padding: 12 },
  text: {
    paddingLeft: 12,
    fontSize: textPresets.input.fontSize,
    lineHeight: textPresets.input.lineHeight,
    color: colors.text,
  },
});
