import CircleCheck from 'lucide-react-native/icons/circle-check';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useOwnProvider } from '../../contexts/UserContext';
import type { ImportResult, ImportRowStatus } from '../../services/api';
import { getNewItemKind } from '../../utils/itemForm';
import { AppText, Chip, contentStyle, Notice, Row, Stack, StateView } from '../common';
import { ImportRowCard } from './ImportRowCard';

/** The rows that need attention come first. */
const STATUSES: ImportRowStatus[] = ['rejected', 'new', 'changed', 'merged', 'unchanged'];

/** The rows of a previewed or applied import, by status. */
export function ImportReport({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const getCount = (status: ImportRowStatus): number => result[`${status}Count`];
  const statuses = STATUSES.filter(status => getCount(status) > 0);
  const [selectedStatus, setSelectedStatus] = useState(statuses[0]);
  if (statuses.length === 0) {
    return (
      <StateView
        icon={Columns3}
        tone="waiting"
        title={t('catalog.import.nothingTitle')}
        message={t('catalog.errors.import_columns_missing')}
      />
    );
  }
  const rows = result.rows.filter(row => row.status === selectedStatus);
  const unlistedCount = getCount(selectedStatus) - rows.length;
  return (
    <FlatList
      data={rows}
      contentContainerStyle={contentStyle}
      windowSize={7}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={({ item }) => <ImportRowCard row={item} />}
      ListHeaderComponent={
        <Stack>
          <ImportSummary result={result} />
          <Row role="radiogroup" $wrap $gap={8}>
            {statuses.map(status => (
              <Chip
                key={status}
                role="radio"
                label={`${t(`catalog.import.status.${status}`)} · ${getCount(status)}`}
                isSelected={status === selectedStatus}
                onPress={() => setSelectedStatus(status)}
              />
            ))}
          </Row>
        </Stack>
      }
      ListFooterComponent={
        unlistedCount > 0 ? (
          <AppText color="textSecondary" align="center">
            {t('catalog.import.unlistedRows', { total: unlistedCount })}
          </AppText>
        ) : null
      }
    />
  );
}

/** True when rows are rejected because no column is mapped to their price or stock. */
function lacksRequiredColumn({ rows, columnMapping }: ImportResult): boolean {
  return (['price', 'stock'] as const).some(
    field =>
      columnMapping[field] === undefined && rows.some(row => row.rejection === `${field}_missing`),
  );
}

function ImportSummary({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { newCount, changedCount, rejectedCount } = result;
  const clearedCount = result.rows.filter(
    row => row.previousPrescriptionOnly && !row.prescriptionOnly,
  ).length;
  const sellsDrugs = getNewItemKind(useOwnProvider().category) === 'drug';
  return (
    <>
      {result.isApplied ? (
        <StateView
          icon={CircleCheck}
          tone="done"
          title={t('catalog.import.doneTitle')}
          message={t('catalog.import.doneMessage', { newCount, changedCount, rejectedCount })}
        />
      ) : (
        <AppText color="textSecondary">{t('catalog.import.previewHint')}</AppText>
      )}
      {!result.isApplied && lacksRequiredColumn(result) && (
        <Notice tone="failed" message={t('catalog.errors.import_columns_missing')} />
      )}
      {!result.isApplied && clearedCount > 0 && (
        <Notice
          tone="waiting"
          icon={FileText}
          message={t('catalog.import.clearedPrescriptions', { total: clearedCount })}
        />
      )}
      {sellsDrugs && newCount > 0 && result.columnMapping.prescriptionOnly === undefined && (
        <Notice tone="waiting" icon={FileText} message={t('catalog.import.prescriptionDefault')} />
      )}
    </>
  );
}
