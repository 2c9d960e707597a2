import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getErrorCode } from '@/services/api/errors';
import { useGetScannerStatusQuery, useRunScanMutation } from '@/services/api/generated';

// The status query already explains these.
const EXPLAINED_ERROR_CODES = ['offline', 'scanLimitReached', 'scannerNotSetUp'];

/** Loads the last results, and scans whenever the screen opens and a scan is allowed. */
export function useScanner() {
  const isOffline = useIsOffline();
  const status = useCachedQuery(useGetScannerStatusQuery());
  const [runScan, scan] = useRunScanMutation();
  const { isSetUp = false, lastScan = null, nextScanAt = null } = status.data ?? {};

  const scanIfAllowed = useCallback(async () => {
    const isAllowed = nextScanAt === null || Date.parse(nextScanAt) <= Date.now();
    if (isSetUp && isAllowed && !isOffline) await runScan();
  }, [isOffline, isSetUp, nextScanAt, runScan]);
  useFocusEffect(useCallback(() => void scanIfAllowed(), [scanIfAllowed]));

  // The status is refetched after a scan. Until it arrives, the scan's own reply is the newer one.
  const isReplyNewer =
    scan.data !== undefined &&
    (!lastScan || Date.parse(scan.data.scannedAt) > Date.parse(lastScan.scannedAt));
  const reply = isReplyNewer ? scan.data : undefined;
  const hasNoMarketData = reply?.checkedAssetCount === 0;
  const result = hasNoMarketData ? (lastScan ?? reply) : (reply ?? lastScan);
  return {
    hasBrokenRule: result?.accountRules.some(({ state }) => state === 'broken') ?? false,
    hasNoMarketData,
    isFresh: !isOffline && nextScanAt === null && (scan.isLoading || (scan.isSuccess && !hasNoMarketData)),
    isScanning: scan.isLoading,
    refresh: () => Promise.all([scanIfAllowed(), status.refetch()]),
    result,
    scanError:
      scan.error && !EXPLAINED_ERROR_CODES.includes(getErrorCode(scan.error)) ? scan.error : undefined,
    status,
  };
}

export type Scanner = ReturnType<typeof useScanner>;
