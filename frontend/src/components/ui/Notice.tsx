import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useIsVeryNarrow } from '@/components/ui/textMetrics';
import type { IconName } from '@/constants/icons';
import { getTint, Radii, Spacing, TOUCH_TARGET, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type NoticeProps = {
  action?: { label: string; onPress: () => void };
  icon?: IconName;
  message: string;
  tone?: Tone;
};

/** An inline message: a failed save, stale data, a hint. */
export function Notice({ action, icon, message, tone = 'accent' }: NoticeProps) {
  const isVeryNarrow = useIsVeryNarrow();
  const isProblem = tone === 'danger' || tone === 'warning';
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role="alert"
      style={[styles.notice, { backgroundColor: getTint(tone, 0.1), borderColor: getTint(tone, 0.35) }]}
    >
      <Icon color={tone} name={icon ?? (isProblem ? 'warning' : 'info')} size={18} />
      <View style={isVeryNarrow ? styles.stackedContent : styles.content}>
        <Text style={isVeryNarrow && action ? styles.stackedMessage : styles.message} variant="caption">
          {message}
        </Text>
        {action && <TextButton {...action} tone={tone === 'muted' ? 'accent' : tone} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: Spacing.sm,
    justifyContent: 'space-between',
  },
  message: { flexShrink: 1, paddingVertical: Spacing.sm },
  notice: {
    alignItems: 'center',
    borderRadius: Radii.tile,
    borderWidth: 1,
    flexDirection: 'row',
    gap: Spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: Spacing.md,
  },
  stackedContent: { alignItems: 'flex-start', flex: 1 },
  stackedMessage: { paddingTop: Spacing.md },
});
