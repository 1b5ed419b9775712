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
  IconButton,
  IconTile,
  Row,
  Stack,
  Touchable,
} from '../common';
import type { Photo } from '../photo/Photo';
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet';
import { PhotoThumbnail } from '../photo/PhotoThumbnail';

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
          <PhotoThumbnail {...value} label={field.label} size={PREVIEW_SIZE} />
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
