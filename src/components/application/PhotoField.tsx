import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/theme';
import {
  AppText,
  Button,
  controlStyle,
  Field,
  type FieldProps,
  FillImage,
  IconButton,
  IconTile,
  Row,
  Stack,
  Tile,
  Touchable,
} from '../common';
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet';
import { PhotoThumbnail } from '../photo/PhotoThumbnail';
import type { Photo } from './applicationSchema';

const PREVIEW_SIZE = 80;

interface PhotoFieldProps extends FieldProps {
  value: Photo | null | undefined;
  onChange(photo: Photo | null): void;
}

/** One photo from the camera or the gallery. It stays on the device until its form is saved. */
export function PhotoField({ value, onChange, ...field }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <Field {...field}>
      {value ? (
        <Row>
          <PhotoPreview photo={value} label={field.label} />
          <Stack $fill>
            <Button
              isCompact
              variant="outline"
              label={t('auth.field.changePhoto')}
              onPress={openSheet}
            />
          </Stack>
          {field.isOptional && (
            <IconButton
              icon={Trash}
              color="danger"
              label={t('common.remove')}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      ) : (
        <Touchable
          onPress={openSheet}
          style={[styles.emptyBox, Boolean(field.error) && styles.invalid]}
        >
          <IconTile icon={Camera} />
          <AppText preset="label" color="primary">
            {t('photo.add')}
          </AppText>
        </Touchable>
      )}
      {isSheetOpen && (
        <PhotoSourceSheet
          title={field.label}
          onPick={file => onChange({ file })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

function PhotoPreview({ photo, label }: { photo: Photo; label: string }): ReactElement {
  if ('url' in photo) {
    return <PhotoThumbnail url={photo.url} label={label} size={PREVIEW_SIZE} />;
  }
  return (
    <Tile accessible role="img" aria-label={label} $size={PREVIEW_SIZE} $fill={colors.primaryTint}>
      <FillImage source={{ uri: photo.file.uri }} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  emptyBox: {
    ...controlStyle,
    alignItems: 'center',
    gap: 6,
    padding: 16,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  invalid: { borderColor: colors.danger },
});
