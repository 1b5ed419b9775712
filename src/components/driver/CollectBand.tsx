import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { Job } from '../../services/api';
import { fromCents, toCents } from '../../utils/money';
import { AppText, Band, Stack } from '../common';

/** The cash to take from the client, and the part of it that belongs to the seller. */
export function CollectBand({
  fare,
  amountToCollect,
}: Pick<Job, 'fare' | 'amountToCollect'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  if (fare === undefined || amountToCollect === undefined) {
    return (
      <Band>
        <AppText preset="label">{t('driver.fareAtDelivery')}</AppText>
      </Band>
    );
  }
  const sellerCents = toCents(amountToCollect) - toCents(fare);
  return (
    <Band accessible>
      <Stack $fill $gap={0}>
        <AppText preset="heading">
          {t('driver.collect', { amount: formatMoney(amountToCollect) })}
        </AppText>
        {sellerCents > 0 && (
          <AppText color="textSecondary">
            {t('driver.sellerShare', { amount: formatMoney(fromCents(sellerCents)) })}
          </AppText>
        )}
      </Stack>
    </Band>
  );
}
