import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, sizes } from '../../styles/theme';
import { AppText } from './AppText';
import { Stack } from './layout';

/** The box of every input. */
export const controlStyle: ViewStyle = {
  minHeight: sizes.control,
  borderWidth: 1,
  borderColor: colors.border,
  borderRadius: radii.control,
  backgroundColor: colors.surface,
};

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

export interface PairableFieldProps extends FieldProps {
  /** Shares the width and the height of a stretching Row with the field beside it. */
  isPaired?: boolean;
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  isPaired,
  children,
}: PairableFieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack $gap={6} $fill={isPaired}>
      <AppText preset="label">{isOptional ? t('common.optionalLabel', { label }) : label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" preset="caption" weight="SemiBold" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText preset="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Stack>
  );
}
