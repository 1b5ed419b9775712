import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { BookingProvider } from '../../services/api';
import { spacing } from '../../styles/theme';
import { AppText, Card, CategoryTile, TitleBlock } from '../common';

interface ProviderServiceCardProps {
  provider: Pick<BookingProvider, 'name' | 'category' | 'photoUrl'>;
  subtitle?: string;
  price?: string;
}

/** The provider and service that head each step of booking or rescheduling. */
export function ProviderServiceCard({
  provider,
  subtitle,
  price,
}: ProviderServiceCardProps): ReactElement {
  const formatter = useFormatter();
  return (
    <Card style={styles.card}>
      <CategoryTile category={provider.category} photoUrl={provider.photoUrl} size={44} />
      <TitleBlock title={provider.name} subtitle={subtitle} />
      {price ? (
        <AppText preset="label" color="primary">
          {formatter.formatMoney(price)}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.gap },
});
