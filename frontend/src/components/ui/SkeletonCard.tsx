import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';

const MIN_HEIGHT_WITH_BODY = 120;

type SkeletonCardProps = { height: number };

/** A loading card: a label, a figure and, if it is tall enough, a body. */
export function SkeletonCard({ height }: SkeletonCardProps) {
  return (
    <Card style={{ height }}>
      <Skeleton height={10} width="28%" />
      <Skeleton height={24} width="52%" />
      {height >= MIN_HEIGHT_WITH_BODY && (
        <View style={styles.body}>
          <Skeleton height="100%" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
