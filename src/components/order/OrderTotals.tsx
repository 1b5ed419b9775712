import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useFormatter } from '../../hooks/useFormatter';
import { colors, radii, spacing } from '../../styles/theme';
import { AppText, DetailRow, Divider, Row } from '../common';

const Container = styled.View`
  gap: 6px;
  padding: ${spacing.gutter}px;
  border-radius: ${radii.card}px;
  background-color: ${colors.primaryTint};
`;

const TintedDivider = styled(Divider)`
  opacity: 0.2;
  background-color: ${colors.primary};
`;

interface OrderTotalsProps {
  subtotal: string;
  fare?: string;
  /** Present for a delivery. */
  distanceKm?: number;
  total: string;
  note?: string;
}

export function OrderTotals({
  subtotal,
  fare,
  distanceKm,
  total,
  note,
}: OrderTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDistance } = useFormatter();
  return (
    <Container>
      <DetailRow label={t('order.totals.items')} value={formatMoney(subtotal)} />
      {fare !== undefined && distanceKm !== undefined && (
        <DetailRow
          label={t('order.totals.deliveryDistance', { distance: formatDistance(distanceKm) })}
          value={formatMoney(fare)}
        />
      )}
      <TintedDivider />
      <Row accessible aria-live="polite" $spread $wrap>
        <AppText preset="heading">{t('order.totals.total')}</AppText>
        <AppText preset="title" color="primary">
          {formatMoney(total)}
        </AppText>
      </Row>
      {note ? (
        <AppText preset="caption" color="textSecondary">
          {note}
        </AppText>
      ) : null}
    </Container>
  );
}
