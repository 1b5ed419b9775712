import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAlerts } from '../../contexts/AlertContext';
import { useNow } from '../../hooks/useNow';
import { sizes } from '../../styles/theme';
import { AppText, Button } from '../common';

const RESEND_INTERVAL_SECONDS = 60;

const Countdown = styled.View`
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`;

export interface ResendCodeButtonProps {
  onResend(): Promise<unknown>;
  /** When the first code was sent, in milliseconds. Defaults to the time of mounting. */
  sentAt?: number;
}

/** Counts down to when the server sends another code, and then offers to request it. */
export function ResendCodeButton({ onResend, sentAt }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showToast, showError } = useAlerts();
  const [lastSentAt, setLastSentAt] = useState(() => sentAt ?? Date.now());
  const elapsedSeconds = Math.max(0, Math.floor((useNow(1000) - lastSentAt) / 1000));
  const resend = useMutation({
    mutationFn: () => onResend(),
    onSuccess() {
      setLastSentAt(Date.now());
      showToast(t('auth.code.resent'));
    },
    onError: showError,
  });

  if (elapsedSeconds < RESEND_INTERVAL_SECONDS) {
    return (
      <Countdown>
        <AppText color="textSecondary" align="center">
          {t('auth.code.resendIn', { seconds: RESEND_INTERVAL_SECONDS - elapsedSeconds })}
        </AppText>
      </Countdown>
    );
  }
  return (
    <Button
      isCompact
      variant="text"
      label={t('auth.code.resend')}
      isBusy={resend.isPending}
      onPress={resend.mutate}
    />
  );
}
