import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import { TitleBlock } from '../common';

export interface RouteStop {
  title: string;
  subtitle?: string;
}

/** A pickup above a drop-off, joined by a line. */
export function RouteStops({ pickup, drop }: { pickup: RouteStop; drop: RouteStop }): ReactElement {
  return (
    <View>
      <View accessible style={styles.stop}>
        <View style={styles.marker}>
          <CircleDot size={18} color={colors.primary} />
          <View style={styles.line} />
        </View>
        <View style={styles.pickupText}>
          <TitleBlock preset="label" {...pickup} />
        </View>
      </View>
      <View accessible style={styles.stop}>
        <View style={styles.marker}>
          <MapPin size={18} color={colors.danger} />
        </View>
        <TitleBlock preset="label" {...drop} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: spacing.gap },
  marker: { alignItems: 'center', gap: 2, paddingTop: 2 },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  pickupText: { flex: 1, flexDirection: 'row', paddingBottom: 10 },
});
