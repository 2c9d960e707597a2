import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Spacing } from '@/constants/theme';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useOpenLegalPage } from '@/features/shared/useOpenLegalPage';
import { useAcceptDisclaimerMutation } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/session';

const POINTS = [
  {
    icon: 'info',
    subtitle: 'Reports and scans state facts. They never tell you to buy or sell.',
    title: 'Not financial advice',
    tone: 'accent',
  },
  {
    icon: 'warning',
    subtitle: 'You can lose the money you trade with, and more with leverage.',
    title: 'Trading involves risk',
    tone: 'warning',
  },
  {
    icon: 'clock',
    subtitle: 'Each figure shows the time of its data. Check it with your broker.',
    title: 'Prices can be late',
    tone: 'accent',
  },
  {
    icon: 'shield',
    subtitle: 'Evenkeel can’t place a trade or move money.',
    title: 'Brokers are read-only',
    tone: 'accent',
  },
] as const;

export function DisclaimerScreen() {
  const dispatch = useAppDispatch();
  const openLegalPage = useOpenLegalPage();
  const [acceptDisclaimer, { error, isLoading }] = useAcceptDisclaimerMutation();

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          <Button isLoading={isLoading} label="I understand" onPress={acceptDisclaimer} />
          <TextButton label="Sign out" onPress={() => dispatch(signedOut())} tone="muted" />
        </>
      }
    >
      <View style={styles.heading}>
        <Logo size={56} />
        <Text role="heading" variant="hero">
          Before you start
        </Text>
      </View>
      <ListCard leadTone="accent">
        {POINTS.map(({ icon, tone, ...texts }) => (
          <ListRow key={icon} leading={<IconCircle name={icon} tone={tone} />} {...texts} />
        ))}
      </ListCard>
      <TextButton label="Read the full disclaimer" onPress={() => openLegalPage('disclaimer')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: Spacing.lg, marginBottom: Spacing.sm, marginTop: 2 * Spacing.xxl },
});
