import type { ComponentType } from 'react';

export interface IconProps {
  size?: number;
  color?: string;
}

/** A Lucide icon, or any component with the same props. */
export type Icon = ComponentType<IconProps>;
