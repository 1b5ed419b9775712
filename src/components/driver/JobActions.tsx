import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../contexts/AlertContext';
import { useFormatter } from '../../hooks/useFormatter';
import { changeRideState, type Job, type RideStateChange } from '../../services/api';
import { Button, ErrorNotice, ReasonSheet } from '../common';
import { useJobMutation } from './useJobMutation';

const REGULAR_STEPS = ['arrived', 'picked_up', 'delivered'] as const;
const FAILURE_REASONS = ['breakdown', 'nobodyThere', 'roadClosed'] as const;

export function NextStepButton({ job }: { job: Job }): ReactElement | null {
  const { t } = useTranslation();
  const { confirm } = useAlerts();
  const { formatMoney } = useFormatter();
  const step = useJobMutation((change: RideStateChange) => changeRideState(job.rideId, change));
  const state = REGULAR_STEPS.find(candidate => job.nextStates.includes(candidate));
  if (!state) {
    return null;
  }

  // Delivered hides the address and the phone permanently, so it asks first.
  const confirmDelivery = (): Promise<boolean> =>
    confirm({
      title: t('driver.job.finishTitle'),
      message: job.amountToCollect
        ? t('driver.collect', { amount: formatMoney(job.amountToCollect) })
        : t('driver.fareAtDelivery'),
      confirmLabel: t('driver.job.finish'),
    });
  const advanceJob = async (): Promise<void> => {
    if (state !== 'delivered' || (await confirmDelivery())) {
      step.mutate({ state });
    }
  };
  return (
    <>
      <ErrorNotice error={step.error} onRetry={advanceJob} />
      <Button label={t(`driver.job.step.${state}`)} isBusy={step.isPending} onPress={advanceJob} />
    </>
  );
}

/** Withdraws before the pickup, and reports a failure after it. */
export function AbandonJobButton({ job }: { job: Job }): ReactElement {
  return job.nextStates.includes('searching') ? (
    <WithdrawButton rideId={job.rideId} />
  ) : (
    <ReportFailureButton job={job} />
  );
}

function WithdrawButton({ rideId }: { rideId: string }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useAlerts();
  const withdrawal = useJobMutation(() => changeRideState(rideId, { state: 'searching' }));
  const label = t('driver.job.withdraw');

  async function confirmWithdrawal(): Promise<void> {
    const text = { title: t('driver.job.withdrawTitle'), message: t('driver.job.withdrawMessage') };
    if (await confirm({ ...text, confirmLabel: label, isDestructive: true })) {
      withdrawal.mutate();
    }
  }
  return (
    <>
      <ErrorNotice error={withdrawal.error} onRetry={confirmWithdrawal} />
      <Button
        isCompact
        variant="dangerText"
        label={label}
        isBusy={withdrawal.isPending}
        onPress={confirmWithdrawal}
      />
    </>
  );
}

function ReportFailureButton({ job: { rideId, purpose } }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const report = useJobMutation((reason: string) =>
    changeRideState(rideId, { state: 'failed', reason }),
  );
  const title = t('driver.failure.title');
  return (
    <>
      <Button isCompact variant="dangerText" label={title} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ReasonSheet
          title={title}
          message={t(
            purpose === 'delivery' ? 'driver.failure.deliveryMessage' : 'driver.failure.message',
          )}
          submitLabel={t('driver.failure.submit')}
          suggestions={FAILURE_REASONS.map(reason => t(`driver.failure.${reason}`))}
          onSubmit={report.mutateAsync}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
