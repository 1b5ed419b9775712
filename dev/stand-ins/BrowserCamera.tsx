import { type ReactElement, useImperativeHandle, useRef } from 'react';
import type { CameraViewProps } from '../../src/services/platform/types';
import { toLocalFile } from './files';
import { sampleDocumentUri } from './sampleDocument';

/** A camera that always sees the sample document. */
export function BrowserCamera({ ref }: CameraViewProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const image = imageRef.current!;
      const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight);
      canvas.getContext('2d')?.drawImage(image, 0, 0);
      return toLocalFile(await canvas.convertToBlob({ type: 'image/jpeg' }), 'photo.jpg');
    },
  }));
  return <img ref={imageRef} src={sampleDocumentUri} alt="" width="100%" />;
}
