import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { SkeletonTiles } from '@/components/ui/SkeletonTiles';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toasts';
import { Colors, Radii, Spacing } from '@/constants/theme';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetReferralsQuery, type ReferralSummary } from '@/services/api/generated';
import { useServices } from '@/services/services';
import { formatNumber } from '@/utils/numbers';

async function copyCode(inviteCode: string) {
  await setStringAsync(inviteCode);
  showToast({ icon: 'copy', title: 'Code copied' });
}

export function InviteScreen() {
  const { sharing } = useServices();
  const referrals = useCachedQuery(useGetReferralsQuery());

  function shareInvite({ creditsPerReferral, inviteCode, inviteUrl }: ReferralSummary) {
    void sharing.shareText(
      `Join me on Evenkeel with code ${inviteCode} and we each get ${creditsPerReferral} free chart reports: ${inviteUrl}`,
    );
  }

  return (
    <Screen onRefresh={referrals.refetch} title="Invite a friend">
      <QueryView
        query={referrals}
        skeleton={
          <>
            <SkeletonCard height={380} />
            <SkeletonTiles />
          </>
        }
      >
        {(summary) => (
          <>
            <Card leadTone="accent">
              <Row style={styles.icon}>
                <IconCircle name="gift" size={64} />
              </Row>
              <Text align="center" variant="title">
                You each get {summary.creditsPerReferral} reports
              </Text>
              <Text align="center" color="muted">
                They arrive when your friend signs up with your code and verifies their email. They never
                expire.
              </Text>
              <Text align="center" selectable style={styles.code} variant="largeTitle">
                {summary.inviteCode}
              </Text>
              <Button icon="share" label="Share invite link" onPress={() => shareInvite(summary)} />
              <Button
                icon="copy"
                label="Copy code"
                onPress={() => copyCode(summary.inviteCode)}
                variant="secondary"
              />
            </Card>
            <MetricGrid
              metrics={[
                { label: 'Joined', value: formatNumber(summary.rewardedCount) },
                { label: 'Yet to verify', value: formatNumber(summary.pendingCount) },
                {
                  label: 'Reports earned',
                  value: formatNumber(summary.rewardedCount * summary.creditsPerReferral),
                },
              ]}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    backgroundColor: Colors.tile,
    borderRadius: Radii.tile,
    letterSpacing: 3,
    paddingVertical: Spacing.lg,
  },
  icon: { justifyContent: 'center', marginTop: Spacing.sm },
});
