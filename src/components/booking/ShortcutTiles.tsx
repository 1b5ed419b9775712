import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Booking } from '../../services/api';
import { colors, spacing } from '../../styles/theme';
import { AppText, Card, Row } from '../common';
import { useShortcuts } from './useShortcuts';

export function ShortcutTiles({ booking }: { booking: Booking }): ReactElement | null {
  const shortcuts = useShortcuts(booking);
  if (shortcuts.length === 0) {
    return null;
  }
  const isRowOfThree = shortcuts.length === 3;
  return (
    <Row $wrap $gap={8} style={styles.tiles}>
      {shortcuts.map(({ icon: TileIcon, label, onPress }) => (
        <Card
          key={label}
          onPress={onPress}
          style={[styles.tile, isRowOfThree ? styles.third : styles.half]}
        >
          <TileIcon size={22} color={colors.primary} />
          <AppText preset="label" align={isRowOfThree ? 'center' : undefined}>
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.gap },
  third: { flexBasis: '30%', gap: 4, paddingHorizontal: 4 },
  half: {
    flexBasis: '45%',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
  },
});
