import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsVeryNarrow } from '@/components/ui/textMetrics';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { Spacing, type Tone } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetScannerStatusQuery } from '@/services/api/generated';
import { isToday } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

type ShortcutProps = { caption: string; icon: IconName; onPress: () => void; title: string; tone: Tone };

type ShortcutsProps = { now: number };

export function Shortcuts({ now }: ShortcutsProps) {
  const { reportCredits, timezone } = useAccount();
  const scanner = useCachedQuery(useGetScannerStatusQuery()).data;
  const lastScan = scanner?.lastScan;
  const isScannedToday = lastScan && isToday(lastScan.scannedAt, timezone, now);

  return (
    <Row gap="md" style={styles.row}>
      <Shortcut
        caption="Analyse a chart"
        icon="analyse"
        onPress={() => router.navigate('/analyse')}
        title={formatCount(reportCredits, 'report')}
        tone="analysis"
      />
      <Shortcut
        caption={scanner?.isSetUp === false ? 'Set it up once' : 'Open scanner'}
        icon="scanner"
        onPress={() => router.navigate('/scanner')}
        title={isScannedToday ? formatCount(lastScan.matchCount, 'match', 'matches') : 'Find setups'}
        tone="accent"
      />
    </Row>
  );
}

function Shortcut({ caption, icon, onPress, title, tone }: ShortcutProps) {
  const isVeryNarrow = useIsVeryNarrow();
  return (
    <Touchable onPress={onPress} style={styles.fill}>
      <Card style={[styles.card, isVeryNarrow && styles.stackedCard]}>
        <Icon color={tone} name={icon} size={22} />
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          <Text color="muted" variant="caption">
            {caption}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: Spacing.sm,
    minHeight: 64,
    padding: Spacing.md,
    paddingRight: Spacing.xs,
  },
  fill: { flex: 1 },
  row: { alignItems: 'stretch' },
  stackedCard: { alignItems: 'flex-start', flexDirection: 'column' },
  texts: { flexShrink: 1 },
});
