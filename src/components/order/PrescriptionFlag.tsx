import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../styles/theme';
import { AppText, Row } from '../common';

export function PrescriptionFlag(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row $gap={4}>
      <FileText size={13} color={colors.warning} />
      <AppText preset="caption" weight="SemiBold" color="warning">
        {t('order.prescriptionOnly')}
      </AppText>
    </Row>
  );
}
