import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles/theme';
import { AppText } from '../common';
import { OFFER_DURATION_MS } from './driverQueries';

const SIZE = 64;
const STROKE_WIDTH = 5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const URGENT_SECONDS = 10;

const ringProps = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

/** Counts an offer down to deadline, which is on this phone's clock. */
export function CountdownRing({ deadline }: { deadline: number }): ReactElement {
  const { t } = useTranslation();
  const remainingMs = Math.max(deadline - useNow(500), 0);
  const seconds = Math.ceil(remainingMs / 1000);
  const color = seconds <= URGENT_SECONDS ? 'danger' : 'primary';
  return (
    <View
      accessible
      role="timer"
      aria-label={t('driver.offer.secondsLeft', { seconds })}
      style={styles.frame}
    >
      <Svg width={SIZE} height={SIZE} style={styles.rings}>
        <Circle {...ringProps} stroke={colors.border} />
        <Circle
          {...ringProps}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / OFFER_DURATION_MS)}
        />
      </Svg>
      <AppText preset="heading" maxFontSizeMultiplier={1}>
        {t('driver.offer.seconds', { seconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  rings: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
