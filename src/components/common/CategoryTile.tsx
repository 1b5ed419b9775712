import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import iconPaths from '../../assets/categoryIconPaths.json';
import type { Category } from '../../services/api';
import { colors, tileColors } from '../../styles/theme';
import { AuthorizedImage } from './AuthorizedImage';
import type { IconProps } from './Icon';
import { Tile } from './IconTile';

const fillByCategory: Record<Category, string> = {
  doctor: tileColors.teal,
  pharmacy: tileColors.green,
  hospital: tileColors.indigo,
  lab: tileColors.cyan,
  imaging: tileColors.indigo,
  homecare: tileColors.sand,
  oxygen_plant: tileColors.cyan,
  clinic: tileColors.teal,
  dental: tileColors.cyan,
  nursing: tileColors.green,
  tourism: tileColors.sand,
  physio: tileColors.teal,
  ambulance: colors.dangerTint,
  med_wholesaler: tileColors.indigo,
  pharma_wholesaler: tileColors.green,
  taxi: tileColors.sand,
};

/** Draws the category's outline from Health Icons. */
export function CategoryIcon({
  category,
  size = 24,
  color = colors.primaryDark,
}: IconProps & { category: Category }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      {iconPaths[category].map((path, index) => (
        <Path key={index} d={path} fill={color} fillRule="evenodd" />
      ))}
    </Svg>
  );
}

interface CategoryTileProps {
  category: Category;
  size?: number;
  /** A provider's photo, which replaces the icon once it has loaded. */
  photoUrl?: string;
}

export function CategoryTile({ category, size = 48, photoUrl }: CategoryTileProps): ReactElement {
  const color = category === 'ambulance' ? colors.danger : colors.primaryDark;
  const icon = <CategoryIcon category={category} size={Math.round(size * 0.64)} color={color} />;
  return (
    <Tile aria-hidden $size={size} $fill={fillByCategory[category]}>
      {photoUrl ? <AuthorizedImage url={photoUrl} fallback={icon} /> : icon}
    </Tile>
  );
}
