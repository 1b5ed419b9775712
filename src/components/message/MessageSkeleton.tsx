import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock, Stack } from '../common';

export function MessageSkeleton(): ReactElement {
  return (
    <View style={styles.container}>
      <Skeleton>
        <SkeletonBlock $height={64} $width="70%" />
        <Stack $align="flex-end">
          <SkeletonBlock $height={88} $width="60%" />
        </Stack>
        <SkeletonBlock $height={64} $width="50%" />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'flex-end' } });
