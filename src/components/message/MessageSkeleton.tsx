import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock, Stack } from '../common';

export function MessageSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock $height={64} $width="70%" />
      <Stack $align="flex-end">
        <SkeletonBlock $height={88} $width="60%" />
      </Stack>
      <SkeletonBlock $height={64} $width="50%" />
    </Skeleton>
  );
}
