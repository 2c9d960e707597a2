import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Colors, GUTTER, Radii, Spacing } from '@/constants/theme';

const SLIDE_UP = {
  animationDuration: 220,
  animationName: { from: { transform: [{ translateY: 240 }] }, to: { transform: [{ translateY: 0 }] } },
  animationTimingFunction: 'ease-out',
} as const;

export type SheetProps = {
  children: ReactNode;
  footer?: ReactNode;
  /** Pass false when `children` holds its own list; the sheet then takes the full height. */
  isScrollable?: boolean;
  isVisible: boolean;
  onClose: () => void;
  title: string;
};

/**
 * A bottom sheet for choices, short forms and confirmations. iOS drops a modal's presentation or dismissal
 * while another is in progress, so one state change must not open or close two sheets.
 */
export function Sheet({ children, footer, isScrollable = true, isVisible, onClose, title }: SheetProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  if (!isVisible) return null;

  return (
    <Modal navigationBarTranslucent onRequestClose={onClose} statusBarTranslucent transparent>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { paddingTop: insets.top + Spacing.xl }]}
      >
        <Pressable accessible={false} focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + Spacing.lg },
            !isScrollable && styles.fill,
            !isMotionReduced && SLIDE_UP,
          ]}
        >
          <Row isSpread style={styles.header}>
            <Text role="heading" style={styles.fill} variant="title">
              {title}
            </Text>
            <IconButton color="muted" icon="close" label="Close" onPress={onClose} variant="plain" />
          </Row>
          {isScrollable ? (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: Colors.scrim, flex: 1, justifyContent: 'flex-end' },
  content: { gap: Spacing.md, paddingHorizontal: GUTTER },
  fill: { flex: 1 },
  footer: { gap: Spacing.sm, paddingHorizontal: GUTTER, paddingTop: Spacing.lg },
  header: { paddingLeft: GUTTER, paddingRight: Spacing.xs, paddingVertical: Spacing.sm },
  sheet: {
    backgroundColor: Colors.background,
    borderColor: Colors.border,
    borderTopLeftRadius: Radii.sheet,
    borderTopRightRadius: Radii.sheet,
    borderTopWidth: 1,
    flexShrink: 1,
  },
});
