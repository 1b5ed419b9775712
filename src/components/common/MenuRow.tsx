import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import { Card } from './Card';
import type { Icon } from './Icon';
import { IconTile } from './IconTile';
import { TitleBlock } from './TitleBlock';

interface MenuRowProps {
  icon: Icon;
  title: string;
  subtitle?: string;
  onPress(): void;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** A card that opens a screen or a sheet. */
export function MenuRow({
  icon,
  title,
  subtitle,
  onPress,
  isDestructive,
  trailing,
}: MenuRowProps): ReactElement {
  return (
    <Card onPress={() => onPress()} style={styles.row}>
      <IconTile icon={icon} size={36} tone={isDestructive ? 'failed' : 'primary'} />
      <TitleBlock
        title={title}
        subtitle={subtitle}
        preset="button"
        color={isDestructive ? 'danger' : 'text'}
      />
      {trailing}
      <ChevronRight size={20} color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.gap },
});
