import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';

/** A loading row of a `MetricGrid`. */
export function SkeletonTiles() {
  return (
    <Row>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.tile}>
          <Skeleton height={63} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
});
