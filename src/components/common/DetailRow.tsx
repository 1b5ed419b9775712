import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import type { Icon } from './Icon';
import { Row } from './layout';

interface DetailRowProps {
  label: string;
  value: string;
  /** A second, smaller line under the value. */
  note?: string;
  icon?: Icon;
}

/** A label and its value, which moves under the label when one line cannot hold both. */
export function DetailRow({ label, value, note, icon: LabelIcon }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Row $gap={8} style={styles.label}>
        {LabelIcon && <LabelIcon size={16} color={colors.primary} />}
        <AppText color="textSecondary">{label}</AppText>
      </Row>
      <View style={styles.value}>
        <AppText preset="label" align="right">
          {value}
        </AppText>
        {note ? (
          <AppText preset="caption" color="textSecondary" align="right">
            {note}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: spacing.gap },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
