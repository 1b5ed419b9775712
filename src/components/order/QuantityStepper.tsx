import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { createBookingBodyLinesItemQtyMax as MAX_QUANTITY } from '../../services/api/generated/validation';
import { colors, sizes } from '../../styles/theme';
import { getFontFamily, textPresets } from '../../styles/typography';
import { IconButton, Row } from '../common';

const DIGIT_WIDTH = 13;
const MAX_DIGIT_SCALE = 1.3;

interface QuantityStepperProps {
  itemName: string;
  quantity: number;
  /** Receives 0 when the user removes the item. */
  onChange(quantity: number): void;
}

export function QuantityStepper({
  itemName: name,
  quantity,
  onChange,
}: QuantityStepperProps): ReactElement {
  const { t } = useTranslation();
  // An emptied field keeps the quantity, so that the user can type a new one.
  const [isEmptied, setIsEmptied] = useState(false);

  function changeQuantity(nextQuantity: number): void {
    setIsEmptied(false);
    onChange(Math.min(nextQuantity, MAX_QUANTITY));
  }

  function changeText(text: string): void {
    if (/^0*$/.test(text)) {
      setIsEmptied(true);
    } else if (/^\d+$/.test(text)) {
      changeQuantity(Number(text));
    }
  }

  return (
    <Row $gap={0} style={styles.row}>
      <IconButton
        icon={quantity > 1 ? Minus : Trash}
        fill="primaryTint"
        label={t(quantity > 1 ? 'order.decrease' : 'order.remove', { name })}
        onPress={() => changeQuantity(quantity - 1)}
      />
      <TextInput
        aria-label={t('order.quantity', { name })}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_DIGIT_SCALE}
        cursorColor={colors.primary}
        value={isEmptied ? '' : String(quantity)}
        onChangeText={changeText}
        onBlur={() => setIsEmptied(false)}
        style={[styles.input, { width: String(quantity).length * DIGIT_WIDTH }]}
      />
      <IconButton
        icon={Plus}
        fill="primaryTint"
        label={t('order.increase', { name })}
        onPress={() => changeQuantity(quantity + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Keeps the stepper on the right when it wraps to its own line.
  row: { marginLeft: 'auto' },
  input: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 0,
    fontFamily: getFontFamily('', 'Bold'),
    fontSize: textPresets.heading.fontSize,
    color: colors.text,
    textAlign: 'center',
    includeFontPadding: false,
  },
});
