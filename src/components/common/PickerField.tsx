import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/theme';
import { AppText } from './AppText';
import { controlStyle, Field, type PairableFieldProps } from './Field';
import type { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Touchable } from './Touchable';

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
  const text = valueText ?? placeholder ?? t('common.choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text}`}
        onPress={() => onPress()}
        style={[styles.box, Boolean(field.error) && styles.invalid]}
      >
        <Row $gap={8}>
          <Stack $fill>
            <AppText preset="input" color={valueText ? 'text' : 'textSecondary'}>
              {text}
            </AppText>
          </Stack>
          <FieldIcon size={20} color={colors.primary} />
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
  invalid: { borderColor: colors.danger },
});
