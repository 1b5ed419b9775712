import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { colors, radii, spacing } from '../../styles/theme';

/** Columns of a row that are equally wide until a label needs more than its minWidth. */
export const labeledColumnStyles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
  label: { minWidth: 56, maxWidth: '100%', paddingHorizontal: 1 },
});

/** A column. `$fill` takes the free space of its parent. */
export const Stack = styled.View<{
  $gap?: number;
  $fill?: boolean;
  $align?: 'flex-start' | 'center' | 'flex-end' | 'stretch';
}>`
  gap: ${({ $gap = spacing.gap }) => $gap}px;
  align-items: ${({ $align }) => $align ?? 'stretch'};
  ${({ $fill }) => ($fill ? 'flex: 1;' : '')}
`;

/** A row with centred items. `$spread` pushes them to both ends. */
export const Row = styled(Stack)<{ $spread?: boolean; $wrap?: boolean }>`
  flex-direction: row;
  align-items: ${({ $align }) => $align ?? 'center'};
  justify-content: ${({ $spread }) => ($spread ? 'space-between' : 'flex-start')};
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
`;

/** The mint strip that holds a card's key facts. */
export const Band = styled(Row)`
  padding: 10px 12px;
  border-radius: ${radii.control}px;
  background-color: ${colors.primaryTint};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${colors.border};
`;
