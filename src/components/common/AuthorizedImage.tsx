import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useDownloadedImage } from '../../hooks/useDownloadedImage';
import { colors } from '../../styles/theme';

/** An image that fills its parent. */
export const FillImage = styled.Image`
  width: 100%;
  height: 100%;
`;

interface AuthorizedImageProps {
  /** An `/uploads/{id}` path. */
  url: string;
  /** Shown until the image has loaded, and when it cannot. */
  fallback?: ReactElement;
}

/** Fills its parent, which carries the accessible label. */
export function AuthorizedImage({ url, fallback }: AuthorizedImageProps): ReactElement {
  const { data: file } = useDownloadedImage(url);
  if (!file) {
    return fallback ?? <ImageIcon size={24} color={colors.textSecondary} />;
  }
  return <FillImage source={{ uri: file.uri }} />;
}
