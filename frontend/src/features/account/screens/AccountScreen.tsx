import Constants from 'expo-constants';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { DeleteAccountRow } from '@/features/account/components/DeleteAccountRow';
import { ExportRow } from '@/features/account/components/ExportRow';
import { MembershipCard } from '@/features/account/components/MembershipCard';
import { TradingSettings } from '@/features/account/components/TradingSettings';
import { SubscriptionSection } from '@/features/billing/components/SubscriptionSection';
import { ExportTradesRow } from '@/features/imports/components/ExportTradesRow';
import { useOpenLegalPage } from '@/features/shared/useOpenLegalPage';
import { useAccount } from '@/hooks/useAccount';
import { useGetAccountQuery } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/session';

export function AccountScreen() {
  const { email, hasPassword, isEmailVerified } = useAccount();
  const { refetch } = useGetAccountQuery();
  const dispatch = useAppDispatch();
  const openLegalPage = useOpenLegalPage();

  return (
    <Screen onRefresh={refetch} subtitle={email} title="Account">
      {!isEmailVerified && (
        <Notice
          action={{ label: 'Verify', onPress: () => router.push('/verify-email') }}
          icon="mail"
          message="Verify your email to get alerts and invite rewards."
          tone="warning"
        />
      )}
      <MembershipCard />
      <ListCard>
        <ListRow
          leading={<IconCircle name="gift" />}
          onPress={() => router.push('/invite')}
          subtitle="You both get free reports"
          title="Invite a friend"
        />
        <ListRow
          leading={<IconCircle name="bell" />}
          onPress={() => router.push('/alerts')}
          subtitle="Prices, earnings and your rules"
          title="Alerts"
        />
      </ListCard>
      <SectionHeader title="Trading" />
      <TradingSettings />
      <SubscriptionSection />
      <SectionHeader title="Your data" />
      <ListCard>
        <ExportTradesRow />
        <ExportRow />
        {hasPassword && <ListRow onPress={() => router.push('/change-password')} title="Change password" />}
        <DeleteAccountRow />
      </ListCard>
      <SectionHeader title="About" />
      <ListCard>
        <ListRow onPress={() => openLegalPage('disclaimer')} title="Risk disclaimer" />
        <ListRow onPress={() => openLegalPage('terms')} title="Terms of use" />
        <ListRow onPress={() => openLegalPage('privacy')} title="Privacy" />
      </ListCard>
      <Button icon="signOut" label="Sign out" onPress={() => dispatch(signedOut())} variant="secondary" />
      <Text align="center" color="muted" variant="caption">
        Evenkeel {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
