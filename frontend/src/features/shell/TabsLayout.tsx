import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Colors, getTint, Radii, Spacing, TOUCH_TARGET } from '@/constants/theme';

const TABS = [
  { icon: 'home', label: 'Home', name: 'index' },
  { icon: 'analyse', label: 'Analyse', name: 'analyse' },
  { icon: 'plan', label: 'Plan', name: 'plan' },
  { icon: 'scanner', label: 'Scanner', name: 'scanner' },
  { icon: 'journal', label: 'Journal', name: 'journal' },
  { icon: 'performance', label: 'Performance', name: 'performance' },
] as const;

export function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

/** Items size to their labels, so that all six fit at 320 points. */
function TabBar({ insets, navigation, state }: BottomTabBarProps) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, Spacing.sm) }]}>
      {TABS.map(({ icon, label, name }, index) => {
        const isSelected = state.index === index;
        return (
          <Touchable
            aria-label={label}
            aria-selected={isSelected}
            key={name}
            onPress={() => navigation.navigate(name)}
            role="tab"
            style={styles.tab}
          >
            <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
              <Icon color={isSelected ? 'accent' : 'muted'} name={icon} size={22} />
            </View>
            <Text allowFontScaling={false} color={isSelected ? 'text' : 'muted'} variant="micro">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: Colors.card,
    borderTopColor: Colors.border,
    borderTopWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: Spacing.xs,
    paddingTop: 6,
  },
  iconPill: {
    alignItems: 'center',
    borderRadius: Radii.pill,
    height: 30,
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
  selectedIconPill: { backgroundColor: getTint('accent', 0.2) },
  tab: { alignItems: 'center', flexGrow: 1, gap: 2 },
});
