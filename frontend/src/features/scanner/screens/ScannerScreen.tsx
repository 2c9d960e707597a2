import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { TemplatePicker } from '@/features/plans/components/TemplatePicker';
import { ScanResults } from '@/features/scanner/components/ScanResults';
import { useScanner, type Scanner } from '@/features/scanner/useScanner';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatAge } from '@/utils/dates';

function getSubtitle({ hasBrokenRule, isFresh, result }: Scanner, timezone: string, now: number): string {
  if (result && !isFresh) {
    const age = `Scanned ${formatAge(result.scannedAt, timezone, now)}`;
    return hasBrokenRule ? `${age}. No asset met every rule` : age;
  }
  return hasBrokenRule ? 'No asset meets every rule now' : 'Assets that meet every rule now';
}

export function ScannerScreen() {
  const { timezone } = useAccount();
  const now = useCurrentTime();
  const isOffline = useIsOffline();
  const scanner = useScanner();
  const { refresh, result, scanError, status } = scanner;

  if (status.data?.isSetUp === false) {
    return (
      <Screen isTab subtitle="Set it up once. It scans when you open it" title="Scanner">
        <Text color="muted">
          Pick a template and adjust its rules. The scanner lists the assets that meet them, long and short.
        </Text>
        <TemplatePicker
          onSelect={({ direction, template }) =>
            router.push({ params: { direction, template }, pathname: '/scanner-setup' })
          }
        />
      </Screen>
    );
  }

  return (
    <Screen
      actions={
        status.data && (
          <IconButton
            color="accent"
            icon="settings"
            label="Scanner rules"
            onPress={() => router.push('/scanner-setup')}
          />
        )
      }
      isScrollable={false}
      isTab
      subtitle={getSubtitle(scanner, timezone, now)}
      title="Scanner"
    >
      {status.data && !result && isOffline ? (
        <EmptyState
          icon="offline"
          message="The first scan starts as soon as you’re back online."
          title="No connection"
          tone="warning"
        />
      ) : (
        <QueryView
          query={{
            data: result ?? undefined,
            error: result ? undefined : (scanError ?? status.error),
            refetch: refresh,
          }}
          skeleton={
            <>
              <SkeletonCard height={170} />
              <Skeleton height={44} isRound />
              <SkeletonRows rowCount={6} />
            </>
          }
        >
          {(data) => <ScanResults result={data} scanner={scanner} />}
        </QueryView>
      )}
    </Screen>
  );
}
