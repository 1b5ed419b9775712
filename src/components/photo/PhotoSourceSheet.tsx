import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import type { LocalFile } from '../../services/platform/types';
import { MenuRow, Notice, PermissionNotice, Sheet } from '../common';
import { CameraModal } from './CameraModal';

type Failure = 'camera' | 'photos' | 'cameraFailed' | 'pickFailed';

interface PhotoSourceSheetProps {
  title: string;
  allowsPdf?: boolean;
  onPick(file: LocalFile): void;
  onClose(): void;
}

/** Gets one file from the camera, the gallery or the documents, and explains a denied permission. */
export function PhotoSourceSheet({
  title,
  allowsPdf,
  onPick,
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { permissions, pickers } = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  function selectFile(file: LocalFile | null): void {
    if (file) {
      onPick(file);
      onClose();
    }
  }

  async function requestPermission(name: 'camera' | 'photos'): Promise<boolean> {
    const isGranted = (await permissions.request(name)) === 'granted';
    setFailure(isGranted ? null : name);
    return isGranted;
  }

  function handlePickerResult(result: Promise<LocalFile | null>): Promise<void> {
    return result.then(selectFile, () => setFailure('pickFailed'));
  }

  async function pickPhoto(): Promise<void> {
    if (await requestPermission('photos')) {
      await handlePickerResult(pickers.pickPhoto());
    }
  }

  function handleCameraError(): void {
    setIsCameraOpen(false);
    setFailure('cameraFailed');
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {(failure === 'camera' || failure === 'photos') && <PermissionNotice permission={failure} />}
      {(failure === 'cameraFailed' || failure === 'pickFailed') && (
        <Notice tone="failed" message={t(`photo.${failure}`)} />
      )}
      <MenuRow
        icon={Camera}
        title={t('photo.take')}
        onPress={() => requestPermission('camera').then(setIsCameraOpen)}
      />
      <MenuRow icon={Images} title={t('photo.choose')} onPress={pickPhoto} />
      {allowsPdf && (
        <MenuRow
          icon={FileText}
          title={t('photo.choosePdf')}
          onPress={() => handlePickerResult(pickers.pickDocument('pdf'))}
        />
      )}
      {isCameraOpen && (
        <CameraModal
          onCapture={selectFile}
          onError={handleCameraError}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Sheet>
  );
}
