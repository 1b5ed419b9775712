import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { OrderLine } from '../../services/api';
import { AppText, Notice, Row, Stack } from '../common';
import { PrescriptionFlag } from './PrescriptionFlag';

/** A longer name gets the row's whole width. */
const MAX_INLINE_NAME_LENGTH = 40;

interface OrderLineRowProps {
  line: OrderLine;
  /** The quantity's control, or the line's amount. */
  children: ReactNode;
}

/** A line of the cart or of an order, with its shortage. */
export function OrderLineRow({ line, children }: OrderLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const name = <AppText preset="label">{line.name}</AppText>;
  const isNameInline = line.name.length <= MAX_INLINE_NAME_LENGTH;
  const { availableStock: stock = Infinity, unit } = line;
  return (
    <Stack $gap={6}>
      {!isNameInline && name}
      <Row $gap={8}>
        <Stack $fill $gap={0}>
          {isNameInline && name}
          <AppText color="textSecondary">
            {formatMoney(line.unitPrice)} {unit && t('order.perUnit', { unit })}
          </AppText>
          {line.prescriptionOnly && <PrescriptionFlag />}
        </Stack>
        {children}
      </Row>
      {stock < line.qty && (
        <Notice
          tone="failed"
          message={stock > 0 ? t('order.onlyInStock', { stock }) : t('order.outOfStock')}
        />
      )}
    </Stack>
  );
}
