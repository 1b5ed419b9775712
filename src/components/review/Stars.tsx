import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../styles/theme';
import { AppText, Row, Stack, Touchable } from '../common';

export const STAR_VALUES = [1, 2, 3, 4, 5];

function StarIcon({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? colors.star : colors.controlOff}
      fill={isFilled ? colors.star : colors.transparent}
    />
  );
}

/** Fills the nearest whole number of stars. The label gives the exact rating. */
export function Stars({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('review.stars', { count: rating })} $gap={2}>
      {STAR_VALUES.map(value => (
        <StarIcon key={value} isFilled={value <= Math.round(rating)} size={16} />
      ))}
    </Row>
  );
}

interface StarPickerProps {
  /** 0 until the user chooses. */
  value: number;
  onChange(value: number): void;
  hasError: boolean;
}

export function StarPicker({ value, onChange, hasError }: StarPickerProps): ReactElement {
  const { t } = useTranslation();
  const ratingNames = t('review.ratingNames', { returnObjects: true });
  const prompt = t('review.chooseStars');
  useAnnouncement(hasError ? prompt : undefined);
  return (
    <Stack $align="center" $gap={4}>
      <Row role="radiogroup" aria-label={prompt} $gap={0}>
        {STAR_VALUES.map(count => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('review.stars', { count })}
            aria-checked={count === value}
            onPress={() => onChange(count)}
            style={styles.star}
          >
            <StarIcon isFilled={count <= value} size={38} />
          </Touchable>
        ))}
      </Row>
      <AppText
        role={hasError ? 'alert' : undefined}
        aria-live="polite"
        preset="label"
        color={hasError ? 'danger' : 'textSecondary'}
      >
        {ratingNames[value - 1] ?? prompt}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ star: { padding: 6 } });
