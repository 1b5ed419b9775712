import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hasErrorCode } from '../../services/api';
import type { Tone } from '../../styles/theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { AppText } from './AppText';
import { Button } from './Button';
import type { Icon } from './Icon';
import { Illustration } from './Illustration';
import { Stack } from './layout';
import { PopIn } from './motion';
import type { LabeledAction } from './SectionHeader';

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 24px 16px;
`;

const ActionSlot = styled.View`
  min-width: 180px;
`;

export interface StateViewProps {
  icon: Icon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabeledAction;
}

/** An empty, pending, success or failed state, centred in the free space. */
export function StateView({ icon, title, message, tone, action }: StateViewProps): ReactElement {
  useAnnouncement(title);
  return (
    <Container>
      <PopIn>
        <Illustration icon={icon} tone={tone} />
      </PopIn>
      <Stack $gap={4}>
        <AppText role="heading" preset="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText preset="input" color="textSecondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Stack>
      {action && (
        <ActionSlot>
          <Button variant="outline" {...action} />
        </ActionSlot>
      )}
    </Container>
  );
}

/** A read that failed and has no cached result. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      icon={hasErrorCode(error, 'no_connection') ? WifiOff : CloudAlert}
      tone="failed"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
