import type { ReactElement } from 'react';
import type { ColorName } from '../../styles/theme';
import type { TextPreset } from '../../styles/typography';
import { AppText } from './AppText';
import { Stack } from './layout';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  subtitleLineLimit?: number;
  preset?: TextPreset;
  color?: ColorName;
}

/** A title over a grey subtitle. It takes the free width of a Row. */
export function TitleBlock({
  title,
  subtitle,
  subtitleLineLimit,
  preset = 'heading',
  color,
}: TitleBlockProps): ReactElement {
  return (
    <Stack $fill $gap={0}>
      <AppText preset={preset} color={color}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText color="textSecondary" numberOfLines={subtitleLineLimit}>
          {subtitle}
        </AppText>
      ) : null}
    </Stack>
  );
}
