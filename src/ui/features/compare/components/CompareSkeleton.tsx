import { StyleSheet } from 'react-native';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/components/feedback/Skeleton';
import { Card } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { TOUCH_TARGET_SIZE } from '@ui/shared/theme/tokens';
import { SIDES } from '../format/sides';

export function CompareSkeleton() {
  return (
    <>
      <Inline>
        {SIDES.map(side => (
          <Card key={side} style={styles.column}>
            <SkeletonBlock width={44} height={44} radius="control" />
            <SkeletonBlock width="60%" height={18} />
            <SkeletonBlock width="40%" height={16} />
            <SkeletonBlock width="100%" height={36} />
            <SkeletonBlock width="100%" height={TOUCH_TARGET_SIZE} radius="control" />
          </Card>
        ))}
      </Inline>
      <Card>
        <SkeletonBlock width="45%" height={12} />
        <SkeletonBlock height={176} radius="control" />
      </Card>
      <SkeletonRows rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
});
