import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { labeledColumnStyles } from './layout';

interface StepperProps {
  labels: string[];
  /** labels.length marks every step as done. */
  currentIndex: number;
  /** The step that a screen reader names; currentIndex by default. */
  announcedIndex?: number;
}

export function Stepper({
  labels,
  currentIndex,
  announcedIndex = currentIndex,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const number = Math.min(announcedIndex + 1, labels.length);
  const description = t('common.step', { number, total: labels.length, label: labels[number - 1] });
  useAnnouncement(description);
  return (
    <View accessible role="group" aria-label={description} style={styles.stepper}>
      {labels.map((label, index) => {
        const isDone = index < currentIndex;
        const isReached = index <= currentIndex;
        const color = index === currentIndex ? 'primary' : 'textSecondary';
        return (
          <View key={label} style={styles.step}>
            <View style={styles.track}>
              <View
                style={[styles.line, isReached && styles.filled, index === 0 && styles.hidden]}
              />
              <View style={[styles.circle, isReached && styles.reached, isDone && styles.filled]}>
                {isDone ? (
                  <Check size={16} color={colors.onPrimary} />
                ) : (
                  <AppText preset="label" color={color} maxFontSizeMultiplier={1}>
                    {index + 1}
                  </AppText>
                )}
              </View>
              <View
                style={[
                  styles.line,
                  isDone && styles.filled,
                  index === labels.length - 1 && styles.hidden,
                ]}
              />
            </View>
            <AppText
              preset="caption"
              weight="SemiBold"
              color={color}
              align="center"
              style={labeledColumnStyles.label}
            >
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', paddingBottom: spacing.gap },
  step: { ...labeledColumnStyles.column, gap: 2 },
  track: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: 15,
  },
  reached: { borderColor: colors.primary },
  filled: { backgroundColor: colors.primary },
  hidden: { opacity: 0 },
});
