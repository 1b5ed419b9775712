import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../styles/theme';
import { AppText, controlStyle, Field, Row } from '../common';
import { CODE_LENGTH } from './credentialSchemas';

/** Pasted text may hold spaces, or the words of the email around the code. */
function extractCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeFieldProps {
  value: string;
  onChangeText(code: string): void;
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete?(code: string): void;
  error?: string;
}

/** Six boxes that mirror one transparent input, so that paste, autofill and screen readers work. */
export function CodeField({
  value,
  onChangeText,
  onComplete,
  error,
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChange(text: string): void {
    // Input after a complete code starts the next attempt, so that a refused code needs no deleting.
    const isNewAttempt = value.length === CODE_LENGTH && text.length > CODE_LENGTH;
    const code = extractCode(isNewAttempt ? text.replace(value, '') : text);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <Field label={t('auth.code.label')} error={error}>
      <View>
        <Row aria-hidden $gap={8}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index < value.length && styles.filled,
                isFocused && index === activeIndex && styles.active,
                Boolean(error) && styles.invalid,
              ]}
            >
              <AppText preset="title">{value[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('auth.code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          selectionColor={colors.transparent}
          value={value}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { ...controlStyle, flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  filled: { borderColor: colors.accent, backgroundColor: colors.primaryTint },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touch, and so shows no Paste menu, to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
