import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportProgress } from '../../hooks/useCatalogImport';
import type { ColumnMapping, ImportColumn } from '../../services/api';
import {
  Button,
  Card,
  IconTile,
  Notice,
  OptionRow,
  PickerField,
  Row,
  Sheet,
  TitleBlock,
} from '../common';

const SINGLE_COLUMN_FIELDS = [
  'price',
  'stock',
  'genericName',
  'packSize',
  'unit',
  'prescriptionOnly',
] as const;

interface ImportMappingFormProps {
  progress: ImportProgress;
  onChange(mapping: ColumnMapping): void;
}

/** Lets the user say which of the file's columns holds each field. */
export function ImportMappingForm({
  progress: { file, mapping, result },
  onChange,
}: ImportMappingFormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Row>
          <IconTile icon={FileSpreadsheet} />
          <TitleBlock title={file.name} subtitle={t('catalog.import.checkColumns')} />
        </Row>
        {result.worksheetName !== undefined && (
          <Notice message={t('catalog.import.worksheet', { name: result.worksheetName })} />
        )}
      </Card>
      <ColumnField
        isMultiple
        label={t('catalog.fields.name')}
        columns={result.columns}
        indexes={mapping.name}
        onChange={name => onChange({ ...mapping, name })}
      />
      {SINGLE_COLUMN_FIELDS.map(field => (
        <ColumnField
          key={field}
          label={t(`catalog.fields.${field}`)}
          columns={result.columns}
          indexes={mapping[field] === undefined ? [] : [mapping[field]]}
          onChange={([index]) => onChange({ ...mapping, [field]: index })}
        />
      ))}
    </>
  );
}

interface ColumnFieldProps {
  label: string;
  columns: ImportColumn[];
  /** In the order in which the user chose them. */
  indexes: number[];
  isMultiple?: boolean;
  onChange(indexes: number[]): void;
}

function ColumnField({
  label,
  columns,
  indexes,
  isMultiple,
  onChange,
}: ColumnFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const getTitle = (index: number): string =>
    columns[index].header || t('catalog.import.column', { number: index + 1 });

  function chooseAndClose(chosenIndexes: number[]): void {
    onChange(chosenIndexes);
    setIsOpen(false);
  }

  function toggleColumn(index: number): void {
    onChange(
      indexes.includes(index) ? indexes.filter(other => other !== index) : [...indexes, index],
    );
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={indexes.map(getTitle).join(' + ') || undefined}
        note={indexes.map(index => columns[index].sample).join(' ')}
        placeholder={t('catalog.import.noColumn')}
        hint={isMultiple ? t('catalog.import.severalColumns') : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {columns.map(({ sample }, index) => (
            <OptionRow
              key={index}
              role={isMultiple ? 'checkbox' : 'radio'}
              title={getTitle(index)}
              subtitle={sample}
              isSelected={indexes.includes(index)}
              onPress={() => (isMultiple ? toggleColumn(index) : chooseAndClose([index]))}
            />
          ))}
          {isMultiple ? (
            <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
          ) : (
            <OptionRow
              title={t('catalog.import.noColumn')}
              isSelected={indexes.length === 0}
              onPress={() => chooseAndClose([])}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
