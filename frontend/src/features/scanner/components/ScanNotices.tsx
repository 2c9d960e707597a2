import { Notice } from '@/components/ui/Notice';
import type { Scanner } from '@/features/scanner/useScanner';
import { getErrorMessage } from '@/services/api/errors';
import { openPaywall } from '@/utils/navigation';

type ScanNoticesProps = { scanner: Scanner };

/** Says why the results on screen are not those of a scan made just now. */
export function ScanNotices({ scanner }: ScanNoticesProps) {
  const { hasNoMarketData, refresh, scanError, status } = scanner;
  const retry = { label: 'Try again', onPress: () => void refresh() };

  if (status.data?.nextScanAt) {
    const note = status.data.hasPlanChanged ? ' Your changed rules apply then.' : '';
    return (
      <Notice
        action={{ label: 'See Pro', onPress: () => openPaywall('scans') }}
        icon="clock"
        message={`Today’s free scan is used. Next scan tomorrow.${note}`}
      />
    );
  }
  if (scanError) {
    return (
      <Notice action={retry} message={`The scan failed. ${getErrorMessage(scanError)}`} tone="warning" />
    );
  }
  if (hasNoMarketData) {
    const note = status.data?.lastScan ? 'These are your last results.' : 'This didn’t count as a scan.';
    return (
      <Notice
        action={retry}
        message={`No asset has up-to-date data for your rules. ${note}`}
        tone="warning"
      />
    );
  }
  return null;
}
