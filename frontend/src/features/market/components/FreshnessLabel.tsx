import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Colors } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { formatDateTime } from '@/utils/dates';

type FreshnessLabelProps = {
  asOf: string;
  isLive?: boolean;
  isMarketClosed?: boolean;
  isSimulated: boolean;
  isStale: boolean;
};

/** One line that says how old market data is, and whether it is simulated. */
export function FreshnessLabel({ asOf, isLive, isMarketClosed, isSimulated, isStale }: FreshnessLabelProps) {
  const { timezone } = useAccount();
  const prefix = isStale ? 'Out of date, as of' : isMarketClosed ? 'Closed, as of' : 'As of';
  const age = isLive ? 'Live' : `${prefix} ${formatDateTime(asOf, timezone)}`;
  const tone = isStale ? 'warning' : 'muted';

  return (
    <Row style={styles.shrinking}>
      <View style={[styles.dot, { backgroundColor: Colors[isLive ? 'accent' : tone] }]} />
      <Text color={tone} style={styles.shrinking} variant="caption">
        {isSimulated ? `${age} · Simulated data` : age}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: 3, height: 6, width: 6 },
  shrinking: { flexShrink: 1 },
});
