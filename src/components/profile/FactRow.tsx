import type { ReactElement } from 'react';
import type { Tone } from '../../styles/theme';
import { type Icon, IconTile, Row, TitleBlock } from '../common';

interface FactRowProps {
  icon: Icon;
  title: string;
  text: string;
  tone?: Tone;
}

/** One titled paragraph of a notice. */
export function FactRow({ icon, title, text, tone }: FactRowProps): ReactElement {
  return (
    <Row accessible $align="flex-start">
      <IconTile icon={icon} size={36} tone={tone} />
      <TitleBlock preset="button" title={title} subtitle={text} />
    </Row>
  );
}
