import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../services/api';
import { colors } from '../../styles/theme';
import { Button, ErrorNotice, StateView } from '../common';
import type { Application } from './applicationSchema';
import { useSaveApplication } from './useSaveApplication';

/** Sends application when it mounts and whenever application changes, with progress and retry. */
export function ApplicationSubmission({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, error, uploadProgress } = useSaveApplication();
  useEffect(() => mutate(application), [mutate, application]);

  if (error) {
    const isPhotoMissing = hasErrorCode(error, 'file_missing');
    return (
      <>
        <StateView
          icon={CloudAlert}
          tone="failed"
          title={t('auth.application.failedTitle')}
          message={isPhotoMissing ? undefined : t('auth.application.failedMessage')}
        />
        <ErrorNotice error={error} />
        {!isPhotoMissing && (
          <Button label={t('common.retry')} onPress={() => mutate(application)} />
        )}
        <Button
          variant="outline"
          label={t('auth.application.edit')}
          onPress={() => navigation.navigate('ApplicationForm')}
        />
      </>
    );
  }
  const title = t('auth.application.sendingTitle');
  const percent = Math.round(uploadProgress * 100);
  return (
    <>
      <StateView icon={CloudUpload} title={title} message={t('photo.uploading', { percent })} />
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    marginHorizontal: 16,
    marginBottom: 16,
    borderRadius: 4,
    backgroundColor: colors.border,
  },
  fill: { height: 8, minWidth: 8, borderRadius: 4, backgroundColor: colors.primary },
});
