import { router } from 'expo-router';
import { useRef, useState } from 'react';

import { getErrorCode } from '@/services/api/errors';
import { api, type ReportDetail } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { openPaywall } from '@/utils/navigation';

type ReportSubmission = {
  error: unknown;
  isSubmitting: boolean;
  /** Resolves to the pending report, or to undefined if the request failed. */
  submit: (sendRequest: () => { unwrap: () => Promise<ReportDetail> }) => Promise<ReportDetail | undefined>;
};

export function openReport(id: string): void {
  router.push({ params: { id }, pathname: '/reports/[id]' });
}

/** Runs a request that makes a report pending. Without a credit it opens the paywall. */
export function useReportSubmission(): ReportSubmission {
  const dispatch = useAppDispatch();
  const [error, setError] = useState<unknown>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap can arrive before the state above disables the button, and would spend a second credit.
  const isInFlight = useRef(false);

  async function submit(sendRequest: () => { unwrap: () => Promise<ReportDetail> }) {
    if (isInFlight.current) return undefined;
    isInFlight.current = true;
    setIsSubmitting(true);
    setError(undefined);
    const report = await sendRequest()
      .unwrap()
      .catch((requestError: unknown) => {
        if (getErrorCode(requestError) === 'noCredits') openPaywall('reports');
        else setError(requestError);
        return undefined;
      });
    if (report) {
      dispatch(
        api.util.upsertQueryEntries([
          { arg: { reportId: report.id }, endpointName: 'getReport', value: report },
        ]),
      );
    }
    isInFlight.current = false;
    setIsSubmitting(false);
    return report;
  }

  return { error, isSubmitting, submit };
}
