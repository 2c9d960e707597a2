import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { Colors, GUTTER, Spacing } from '@/constants/theme';

type ScreenProps = Partial<ScreenHeaderProps> & {
  children: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` holds its own list. They keep the gutter. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
};

/** The frame of every screen: safe areas, header, offline banner, scrolling and keyboard handling. */
export function Screen({ children, footer, isScrollable = true, onRefresh, title, ...header }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar covers a tab's bottom inset.
  const bottomInset = header.isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {title !== undefined && <ScreenHeader title={title} {...header} />}
      <OfflineBanner />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + Spacing.xxl}
          contentContainerStyle={[styles.content, { paddingBottom: contentInset + Spacing.lg }]}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          // On a tab only a sheet has fields, and its keyboard must not lift the footer behind it.
          enabled={!header.isTab}
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: bottomInset + Spacing.md }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: Spacing.md, paddingHorizontal: GUTTER },
  fixedContent: { flexBasis: 0, flexShrink: 1 },
  footer: {
    backgroundColor: Colors.background,
    gap: Spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: Spacing.sm,
  },
  screen: { backgroundColor: Colors.background, flex: 1 },
});
