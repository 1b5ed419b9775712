import { type ReactElement, useState } from 'react';
import { colors } from '../../styles/theme';
import { AuthorizedImage, FillImage, Tile, Touchable } from '../common';
import type { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

interface PhotoThumbnailProps {
  label: string;
  size?: number;
  /** Shown under the photo in the viewer. */
  caption?: string;
}

/** A photo that opens in the viewer. */
export function PhotoThumbnail({
  label,
  size = 72,
  caption,
  ...photo
}: PhotoThumbnailProps & Photo): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)}>
        <Tile $size={size} $fill={colors.primaryTint}>
          {'file' in photo ? (
            <FillImage source={{ uri: photo.file.uri }} />
          ) : (
            <AuthorizedImage url={photo.url} />
          )}
        </Tile>
      </Touchable>
      {isOpen && (
        <PhotoViewer
          title={label}
          photo={photo}
          caption={caption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
