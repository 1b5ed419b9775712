import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../../contexts/RuntimeContext';
import type { CameraHandle, LocalFile } from '../../services/platform/types';
import { colors } from '../../styles/theme';
import { AppText, Touchable } from '../common';
import { FullScreenModal } from './FullScreenModal';

const Shutter = styled(Touchable)`
  width: 72px;
  height: 72px;
  justify-content: center;
  border: 5px solid ${colors.accent};
  border-radius: 36px;
  background-color: ${colors.surface};
`;

interface CameraModalProps {
  onCapture(file: LocalFile): void;
  onError(): void;
  onClose(): void;
}

export function CameraModal({ onCapture, onError, onClose }: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const { CameraView } = useServices();
  const camera = useRef<CameraHandle>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  async function capturePhoto(): Promise<void> {
    setIsCapturing(true);
    await camera.current?.capturePhoto().then(onCapture, onError);
    setIsCapturing(false);
  }

  return (
    <FullScreenModal
      title={t('photo.take')}
      onClose={onClose}
      footer={
        <>
          <AppText color="onPrimary" align="center">
            {t('photo.hint')}
          </AppText>
          <Shutter aria-label={t('photo.capture')} disabled={isCapturing} onPress={capturePhoto}>
            {isCapturing && <ActivityIndicator aria-hidden color={colors.primary} />}
          </Shutter>
        </>
      }
    >
      <CameraView ref={camera} onError={onError} />
    </FullScreenModal>
  );
}
