import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Checkout } from '../../hooks/useCheckout';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Button, ErrorNotice, Notice, Row, Stack } from '../common';

/** Repeats the total beside the button, because a long cart scrolls the totals out of view. */
export function CheckoutFooter({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { missingField, error, expectedTotal, isSubmitting, submit } = checkout;
  return (
    <>
      {missingField && <Notice tone="failed" message={t(`order.missing.${missingField}`)} />}
      <ErrorNotice error={error} onRetry={submit} />
      <Row $gap={20}>
        <Stack accessible $gap={0}>
          <AppText preset="caption" color="textSecondary">
            {t('order.totals.total')}
          </AppText>
          <AppText preset="heading">{formatMoney(expectedTotal)}</AppText>
        </Stack>
        <Button flex={1} label={t('order.placeOrder')} isBusy={isSubmitting} onPress={submit} />
      </Row>
    </>
  );
}
