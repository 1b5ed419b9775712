import { useNavigation } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/UserContext';
import { Button, StateView, Stepper } from '../common';
import { RejectionNotice } from './RejectionNotice';

const STAGES = ['sent', 'review', 'approved'] as const;

/** Says whether the server's application is missing, rejected or pending, and offers the next step. */
export function ApplicationStatus(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { provider, driver } = useUser();
  const openEditor = (): void => navigation.navigate(provider ? 'EditProvider' : 'EditDriver');

  switch ((provider ?? driver)?.status) {
    case undefined:
      return (
        <>
          <StateView
            icon={ClipboardPen}
            title={t('auth.application.missingTitle')}
            message={t('auth.application.missingMessage')}
          />
          <Button
            label={t('auth.application.continue')}
            onPress={() => navigation.navigate('ApplicationForm')}
          />
        </>
      );
    case 'rejected':
      return (
        <>
          <StateView
            icon={FileX}
            tone="failed"
            title={t('auth.application.rejectedTitle')}
            message={t('auth.application.rejectedMessage')}
          />
          <RejectionNotice />
          <Button label={t('auth.application.editAndResubmit')} onPress={openEditor} />
        </>
      );
    default:
      return (
        <>
          <StateView
            icon={Hourglass}
            tone="waiting"
            title={t('auth.application.pendingTitle')}
            message={t('auth.application.pendingMessage')}
          />
          <Stepper
            labels={STAGES.map(stage => t(`auth.application.stage.${stage}`))}
            currentIndex={STAGES.indexOf('review')}
          />
          <Button variant="outline" label={t('auth.application.edit')} onPress={openEditor} />
        </>
      );
  }
}
