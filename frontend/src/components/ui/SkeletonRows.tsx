import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Spacing } from '@/constants/theme';

type SkeletonRowsProps = { rowCount?: number };

export function SkeletonRows({ rowCount = 5 }: SkeletonRowsProps) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row gap="md" key={index} style={styles.row}>
          <Skeleton height={36} isRound width={36} />
          <View style={styles.lines}>
            <Skeleton height={13} width="45%" />
            <Skeleton height={10} width="70%" />
          </View>
          <Skeleton height={13} width={52} />
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: Spacing.sm },
  row: { paddingVertical: Spacing.md },
});
