import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { AppText, Card, Divider, Row, StateView } from '../common';

const EXAMPLE_ROWS = [
  ['Amoxicillin 500 mg', '100', '14'],
  ['Paracetamol 500 mg', '25.50', '60'],
];

const Cell = styled.View<{ $flex: number }>`
  flex: ${({ $flex }) => $flex};
`;

/** Says which files work, with an example table. */
export function ImportIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StateView
        icon={FileSpreadsheet}
        title={t('catalog.import.introTitle')}
        message={t('catalog.import.introMessage')}
      />
      <Card>
        <TableRow
          isHeader
          cells={[t('catalog.fields.name'), t('catalog.fields.price'), t('catalog.fields.stock')]}
        />
        <Divider />
        {EXAMPLE_ROWS.map(cells => (
          <TableRow key={cells[0]} cells={cells} />
        ))}
      </Card>
    </>
  );
}

function TableRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactElement {
  return (
    <Row accessible $gap={4}>
      {cells.map((cell, index) => (
        <Cell key={cell} $flex={index === 0 ? 2 : 1}>
          <AppText
            preset={isHeader ? 'label' : 'body'}
            color={isHeader ? 'primary' : 'textSecondary'}
            align={index === 0 ? undefined : 'right'}
          >
            {cell}
          </AppText>
        </Cell>
      ))}
    </Row>
  );
}
