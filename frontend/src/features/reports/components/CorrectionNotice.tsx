import { useState } from 'react';

import { Notice } from '@/components/ui/Notice';
import { AssetPickerSheet } from '@/features/market/components/AssetPickerSheet';
import { useReportSubmission } from '@/features/reports/useReportSubmission';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useCorrectReportMutation } from '@/services/api/generated';

type CorrectionNoticeProps = { displaySymbol: string; isCharged: boolean; reportId: string };

/** Names the asset that was read from the image, and offers the one correction. */
export function CorrectionNotice({ displaySymbol, isCharged, reportId }: CorrectionNoticeProps) {
  const [correctReport] = useCorrectReportMutation();
  const { error, submit } = useReportSubmission();
  const [isChoosingTicker, setIsChoosingTicker] = useState(false);
  return (
    <>
      <Notice
        action={{ label: 'Change', onPress: () => setIsChoosingTicker(true) }}
        icon="photo"
        message={`Read as ${displaySymbol}. Not right? Change it once${isCharged ? ', for free' : ''}.`}
        tone="analysis"
      />
      <ErrorNotice error={error} />
      <AssetPickerSheet
        isVisible={isChoosingTicker}
        onClose={() => setIsChoosingTicker(false)}
        onSelect={({ symbol }) =>
          void submit(() => correctReport({ reportCorrection: { symbol }, reportId }))
        }
      />
    </>
  );
}
