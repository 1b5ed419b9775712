import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { OrderLine } from '../../services/api';
import { formatPerUnit } from '../../utils/itemUnit';
import { AppText, Row, Stack } from '../common';
import { PrescriptionFlag } from './PrescriptionFlag';
import { ShortageNotice } from './ShortageNotice';

interface OrderLineRowProps {
  line: OrderLine;
  /** The quantity's control, or the line's amount. */
  children: ReactNode;
}

/** A line of the cart or of an order, with its shortage. */
export function OrderLineRow({ line, children }: OrderLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { availableStock: stock = Infinity, unit } = line;
  return (
    <Stack $gap={8}>
      <Stack $gap={0}>
        <AppText preset="label">{line.name}</AppText>
        {line.prescriptionOnly && <PrescriptionFlag />}
      </Stack>
      <Row $spread $wrap $gap={8}>
        <AppText color="textSecondary">
          {formatMoney(line.unitPrice)} {unit && formatPerUnit(t, unit)}
        </AppText>
        {children}
      </Row>
      {stock < line.qty && <ShortageNotice stock={stock} />}
    </Stack>
  );
}
