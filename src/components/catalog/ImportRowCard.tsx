import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { ImportRow } from '../../services/api';
import { AppText, Card, DetailRow, Row, Stack, Tag } from '../common';

/** One row of the file, with what the import does to it. */
export function ImportRowCard({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack $gap={4}>
        <Row $align="flex-start">
          <Stack $fill>
            <AppText preset="label">{row.name || t('catalog.import.noName')}</AppText>
          </Stack>
          <Tag
            tone={row.rejection ? 'failed' : 'neutral'}
            label={t('catalog.import.row', { number: row.rowNumber })}
          />
        </Row>
        <RowOutcome row={row} />
      </Stack>
    </Card>
  );
}

function RowOutcome({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { price, previousPrice, stock, previousStock, relatedRowNumber: number } = row;
  const { prescriptionOnly, previousPrescriptionOnly = prescriptionOnly } = row;
  if (row.rejection) {
    return (
      <AppText color="danger">
        {t(`catalog.import.rejection.${row.rejection}`, { value: row.value, number })}
      </AppText>
    );
  }
  if (row.status === 'merged') {
    return <AppText color="textSecondary">{t('catalog.import.mergedInto', { number })}</AppText>;
  }
  const hasSameValues =
    price === previousPrice &&
    stock === previousStock &&
    prescriptionOnly === previousPrescriptionOnly;
  if (row.status === 'changed' && hasSameValues) {
    return <AppText color="textSecondary">{t('catalog.import.otherChange')}</AppText>;
  }
  const describeChange = (value: string, previous = value): string =>
    previous === value ? value : t('catalog.import.changedValue', { value, previous });
  const describePrescription = (isRequired?: boolean): string =>
    t(`catalog.import.${isRequired ? 'prescriptionRequired' : 'prescriptionNotRequired'}`);
  return (
    <>
      {price !== undefined && (
        <DetailRow
          label={t('catalog.import.price')}
          value={describeChange(formatMoney(price), previousPrice && formatMoney(previousPrice))}
        />
      )}
      {stock !== undefined && (
        <DetailRow
          label={t('catalog.fields.stock')}
          value={describeChange(String(stock), previousStock?.toString())}
        />
      )}
      {prescriptionOnly !== undefined && (
        <DetailRow
          label={t('order.prescription.title')}
          value={describeChange(
            describePrescription(prescriptionOnly),
            describePrescription(previousPrescriptionOnly),
          )}
        />
      )}
    </>
  );
}
