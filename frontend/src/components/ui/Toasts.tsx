import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import type { IconName } from '@/constants/icons';
import { Colors, GUTTER, Spacing, type Tone } from '@/constants/theme';

type ToastOptions = { icon?: IconName; message?: string; onPress?: () => void; title: string; tone?: Tone };

/** Shows a short confirmation or notice over the current screen. */
export function showToast(options: ToastOptions): void {
  Toast.show({ props: options, type: 'notice' });
  AccessibilityInfo.announceForAccessibility([options.title, options.message].filter(Boolean).join('. '));
}

function renderToast({ props }: ToastConfigParams<ToastOptions>) {
  const { icon, message, onPress, title, tone = 'success' } = props;
  return (
    <Card style={styles.toast}>
      <ListRow
        leading={<IconCircle name={icon ?? (tone === 'danger' ? 'warning' : 'check')} tone={tone} />}
        onPress={onPress}
        subtitle={message}
        title={title}
      />
    </Card>
  );
}

export function Toasts() {
  const insets = useSafeAreaInsets();
  return <Toast config={{ notice: renderToast }} topOffset={insets.top + Spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    backgroundColor: Colors.elevated,
    boxShadow: `0 8px 24px ${Colors.scrim}`,
    marginHorizontal: GUTTER,
    paddingVertical: 0,
  },
});
