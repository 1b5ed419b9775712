import { type ReactElement, useState } from 'react';
import { colors } from '../../styles/theme';
import { AuthorizedImage, Tile, Touchable } from '../common';
import { PhotoViewer } from './PhotoViewer';

interface PhotoThumbnailProps {
  /** An `/uploads/{id}` path. */
  url: string;
  label: string;
  size?: number;
  /** Shown under the photo in the viewer. */
  caption?: string;
}

/** An uploaded photo that opens in the viewer. */
export function PhotoThumbnail({
  url,
  label,
  size = 72,
  caption,
}: PhotoThumbnailProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)}>
        <Tile $size={size} $fill={colors.primaryTint}>
          <AuthorizedImage url={url} />
        </Tile>
      </Touchable>
      {isOpen && (
        <PhotoViewer title={label} url={url} caption={caption} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
