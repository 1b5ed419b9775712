import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useDownloadedImage } from '../../hooks/useDownloadedImage';
import { colors } from '../../styles/theme';
import { AppText, ErrorNotice, FillImage, IconButton, Row } from '../common';
import { FullScreenModal } from './FullScreenModal';
import type { Photo } from './Photo';

const MAX_SCALE = 6;
const ZOOM_STEP = 1.6;

interface PhotoViewerProps {
  title: string;
  photo: Photo;
  caption?: string;
  onClose(): void;
}

/** Shows a photo with pinch, drag and zoom buttons. */
export function PhotoViewer({ title, photo, caption, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const download = useDownloadedImage('url' in photo ? photo.url : undefined);
  const file = 'file' in photo ? photo.file : download.data;
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const zoomBy = (factor: number): void => {
    'worklet';
    const nextScale = clamp(scale.get() * factor, 1, MAX_SCALE);
    scale.set(nextScale);
    if (nextScale === 1) {
      offset.set({ x: 0, y: 0 });
    }
  };
  const pinch = Gesture.Pinch().onChange(event => zoomBy(event.scaleChange));
  const pan = Gesture.Pan().onChange(event => {
    if (scale.get() > 1) {
      offset.set({ x: offset.get().x + event.changeX, y: offset.get().y + event.changeY });
    }
  });
  const imageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <FullScreenModal
      title={title}
      onClose={onClose}
      footer={
        <>
          {caption ? (
            <AppText preset="label" color="onPrimary" align="center">
              {caption}
            </AppText>
          ) : null}
          <Row $gap={24}>
            <IconButton
              icon={ZoomOut}
              color="onPrimary"
              label={t('photo.zoomOut')}
              onPress={() => zoomBy(1 / ZOOM_STEP)}
            />
            <IconButton
              icon={ZoomIn}
              color="onPrimary"
              label={t('photo.zoomIn')}
              onPress={() => zoomBy(ZOOM_STEP)}
            />
          </Row>
        </>
      }
    >
      {download.isLoading && (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.onPrimary} />
      )}
      <ErrorNotice error={download.error} onRetry={download.refetch} />
      {file && (
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
          <View
            accessible
            role="img"
            aria-label={title}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          >
            <Animated.View style={[StyleSheet.absoluteFill, imageStyle]}>
              <FillImage source={{ uri: file.uri }} resizeMode="contain" resizeMethod="scale" />
            </Animated.View>
          </View>
        </GestureDetector>
      )}
    </FullScreenModal>
  );
}
