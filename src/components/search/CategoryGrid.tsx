import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import type { Category } from '../../services/api';
import { colors, spacing } from '../../styles/theme';
import { MAX_FONT_SCALE } from '../../styles/typography';
import { AppText, Card, CategoryTile, type LabeledAction, Tile, Touchable } from '../common';

const TILE_SIZE = 54;
const MAX_COLUMN_COUNT = 4;
/** In dp at the normal font size. A narrower cell would break the longer labels inside a word. */
const MIN_CELL_WIDTH = 80;

const Grid = styled(Card)`
  flex-flow: row wrap;
  gap: 0px;
  padding: 8px 2px;
`;

const CellButton = styled(Touchable)<{ $columnCount: number }>`
  width: ${({ $columnCount }) => (100 / $columnCount).toFixed(1)}%;
  align-items: center;
  gap: 4px;
  padding: 6px 1px;
`;

interface CategoryGridProps {
  categories: Category[];
  onSelect(category: Category): void;
  /** A last cell that is not a category. */
  extraAction?: LabeledAction;
}

export function CategoryGrid({
  categories,
  onSelect,
  extraAction,
}: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Grid>
      {categories.map(category => (
        <Cell
          key={category}
          label={t(`category.group.${category}`)}
          onPress={() => onSelect(category)}
        >
          <CategoryTile category={category} size={TILE_SIZE} />
        </Cell>
      ))}
      {extraAction && (
        <Cell {...extraAction}>
          <Tile $size={TILE_SIZE} $fill={colors.background}>
            <LayoutGrid size={26} color={colors.primaryDark} />
          </Tile>
        </Cell>
      )}
    </Grid>
  );
}

function Cell({ label, onPress, children }: LabeledAction & { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const minCellWidth = MIN_CELL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.floor((width - 2 * spacing.gutter) / minCellWidth),
  );
  return (
    <CellButton aria-label={label} $columnCount={columnCount} onPress={() => onPress()}>
      {children}
      <AppText preset="caption" weight="SemiBold" align="center">
        {label}
      </AppText>
    </CellButton>
  );
}
