import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill hint of each kind of value. */
const propsByKind = {
  text: {},
  name: { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '09X XXX XXXX' },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  amount: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, TextBoxProps {
  kind?: keyof typeof propsByKind;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  kind = 'text',
  ...props
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';
  const revealButton = isPassword && (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      color="textSecondary"
      label={t(isRevealed ? 'common.hide' : 'common.show')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        hasError={Boolean(error)}
        secureTextEntry={isPassword && !isRevealed}
        trailing={revealButton}
        {...propsByKind[kind]}
        {...props}
      />
    </Field>
  );
}
