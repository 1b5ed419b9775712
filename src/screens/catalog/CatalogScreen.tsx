import { type ReactElement, useState } from 'react';
import { ItemSheet } from '../../components/catalog/ItemSheet';
import { ServiceEditor } from '../../components/catalog/ServiceEditor';
import { StockEditor } from '../../components/catalog/StockEditor';
import { useOwnProvider } from '../../contexts/UserContext';
import type { CatalogItem } from '../../services/api';
import { getNewItemKind } from '../../utils/itemForm';

export function CatalogScreen(): ReactElement {
  const kind = getNewItemKind(useOwnProvider().category);
  const [sheet, setSheet] = useState<{ item?: CatalogItem } | null>(null);
  const Editor = kind === 'service' ? ServiceEditor : StockEditor;
  return (
    <>
      <Editor onAdd={() => setSheet({})} onEdit={item => setSheet({ item })} />
      {sheet && (
        <ItemSheet
          item={sheet.item}
          kind={sheet.item?.kind ?? kind}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
