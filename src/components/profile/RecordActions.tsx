import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardAction } from '../../hooks/useCardAction';
import { IconButton, Row } from '../common';

interface RecordActionsProps {
  /** Completes the labels of both buttons. */
  recordName: string;
  deleteTitle: string;
  deleteMessage: string;
  stalePaths: string[];
  onEdit(): void;
  deleteRecord(): Promise<unknown>;
}

/** The Edit and Delete buttons of a record that the user made. */
export function RecordActions({
  recordName,
  deleteTitle,
  deleteMessage,
  stalePaths,
  onEdit,
  deleteRecord,
}: RecordActionsProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useCardAction({
    sendRequest: deleteRecord,
    confirmation: {
      title: deleteTitle,
      message: deleteMessage,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('common.deleted'),
    stalePaths,
  });
  return (
    <Row $gap={0}>
      <IconButton icon={Pencil} label={`${t('common.edit')}: ${recordName}`} onPress={onEdit} />
      <IconButton
        icon={Trash}
        color="danger"
        label={`${t('common.delete')}: ${recordName}`}
        isBusy={deletion.isPending}
        onPress={deletion.run}
      />
    </Row>
  );
}
