import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors } from '../../styles/theme';
import { AppText } from './AppText';
import { controlStyle, Field, type PairableFieldProps } from './Field';
import type { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Touchable } from './Touchable';

/** In a narrower window, a paired field needs its icon's room for a value such as "waaree booda 6:00". */
const MIN_WINDOW_WIDTH_FOR_PAIRED_ICON = 360;

interface PickerFieldProps extends PairableFieldProps {
  valueText?: string;
  /** A second, smaller line under the value. */
  note?: string;
  placeholder?: string;
  icon?: Icon;
  onPress(): void;
}

/** A field whose value is chosen in a sheet or a system picker. */
export function PickerField({
  valueText,
  note,
  placeholder,
  icon: FieldIcon = ChevronDown,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = !field.isPaired || width / fontScale >= MIN_WINDOW_WIDTH_FOR_PAIRED_ICON;
  const text = valueText ?? placeholder ?? t('common.choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={() => onPress()}
        style={[
          styles.box,
          Boolean(note) && styles.withNote,
          Boolean(field.error) && styles.invalid,
        ]}
      >
        <Row $gap={8}>
          <Stack $fill>
            <AppText preset="input" color={valueText ? 'text' : 'textSecondary'}>
              {text}
            </AppText>
          </Stack>
          {hasIcon && <FieldIcon size={20} color={colors.primary} />}
        </Row>
        {note ? (
          <AppText preset="caption" color="textSecondary">
            {note}
          </AppText>
        ) : null}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    ...controlStyle,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  withNote: { justifyContent: 'space-between' },
  invalid: { borderColor: colors.danger },
});
