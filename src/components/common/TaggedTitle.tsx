import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { TitleBlock } from './TitleBlock';

interface TaggedTitleProps {
  title: string;
  subtitle: string;
  subtitleLineLimit?: number;
  /** The tags. */
  children: ReactNode;
}

/** A TitleBlock with tags beside it, which move under it on a narrow screen. */
export function TaggedTitle({ children, ...titles }: TaggedTitleProps): ReactElement {
  return (
    <Row $fill $wrap $gap={4}>
      <Row style={styles.titles}>
        <TitleBlock {...titles} />
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ titles: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
