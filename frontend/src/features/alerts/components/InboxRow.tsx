import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Colors, Radii, Spacing } from '@/constants/theme';
import { ALERT_TYPES } from '@/features/alerts/labels';
import { useAccount } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { InboxItem } from '@/services/api/generated';
import { formatAge } from '@/utils/dates';

type InboxRowProps = { item: InboxItem; onPress: () => void };

export function InboxRow({ item, onPress }: InboxRowProps) {
  const { timezone } = useAccount();
  const now = useCurrentTime();
  const { icon, label, tone } = ALERT_TYPES[item.type];
  const isUnread = item.readAt === null;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconCircle name={icon} tone={isUnread ? tone : 'muted'} />
      <View style={styles.texts}>
        <Text variant="strong">{item.title}</Text>
        <Text color={isUnread ? 'text' : 'muted'}>{item.body}</Text>
        <Text color="muted" variant="caption">
          {label} · {formatAge(item.createdAt, timezone, now)}
        </Text>
      </View>
      {isUnread && <View aria-label="Unread" role="img" style={styles.dot} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dot: { backgroundColor: Colors.accent, borderRadius: Radii.pill, height: 8, marginTop: 6, width: 8 },
  row: { flexDirection: 'row', gap: Spacing.md, paddingVertical: Spacing.md },
  texts: { flex: 1, gap: 2 },
});
