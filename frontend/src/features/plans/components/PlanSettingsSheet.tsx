import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { buildConfirmationProps } from '@/components/ui/ConfirmSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOffline } from '@/hooks/useIsOffline';
import {
  type Side,
  type TradingPlan,
  useDeletePlanMutation,
  useGetRuleCatalogQuery,
} from '@/services/api/generated';

export type PlanSettings = Pick<TradingPlan, 'isDefault' | 'isScannerPlan' | 'name'>;

type PlanSettingsSheetProps = {
  direction: Side;
  isVisible: boolean;
  onChange: (settings: PlanSettings) => void;
  onClose: () => void;
  onDeleted: () => void;
  /** Absent until the plan is first saved. */
  savedPlan?: TradingPlan;
  settings: PlanSettings;
};

export function PlanSettingsSheet(props: PlanSettingsSheetProps) {
  const { direction, isVisible, onChange, onClose, onDeleted, savedPlan, settings } = props;
  const isOffline = useIsOffline();
  const catalog = useCachedQuery(useGetRuleCatalogQuery());
  const [isConfirming, setIsConfirming] = useState(false);
  const [deletePlan, deletion] = useDeletePlanMutation();

  async function confirmDeletion(planId: string) {
    const result = await deletePlan({ planId });
    if (!result.error) onDeleted();
  }

  if (savedPlan && isConfirming) {
    const confirmation = buildConfirmationProps({
      children: <ErrorNotice error={deletion.error} />,
      confirmLabel: 'Delete for good',
      isLoading: deletion.isLoading,
      isVisible,
      message: 'Your past trades keep their results, so your score doesn’t change.',
      onClose: () => setIsConfirming(false),
      onConfirm: () => void confirmDeletion(savedPlan.id),
      title: `Delete “${savedPlan.name}”?`,
    });
    return <Sheet {...confirmation} />;
  }

  return (
    <Sheet
      footer={<Button label="Done" onPress={onClose} variant="secondary" />}
      isVisible={isVisible}
      onClose={onClose}
      title="Plan settings"
    >
      <TextField
        error={settings.name.trim() ? undefined : 'Give the plan a name.'}
        label="Name"
        maxLength={catalog.data?.maxNameLength}
        onChangeText={(name) => onChange({ ...settings, name })}
        value={settings.name}
      />
      <ListCard>
        <ListRow
          subtitle={`The scanner uses one ${direction} plan at a time`}
          title="Use in the scanner"
          trailing={
            <Toggle
              isOn={settings.isScannerPlan}
              label="Use in the scanner"
              onChange={(isScannerPlan) => onChange({ ...settings, isScannerPlan })}
            />
          }
        />
        {savedPlan && (
          <ListRow
            subtitle={
              savedPlan.isDefault
                ? 'Checks trades that have no setup. To change it, make another plan the default'
                : 'Checks new trades that have no setup'
            }
            title="Default plan"
            trailing={
              <Toggle
                isDisabled={savedPlan.isDefault}
                isOn={settings.isDefault}
                label="Default plan"
                onChange={(isDefault) => onChange({ ...settings, isDefault })}
              />
            }
          />
        )}
      </ListCard>
      {savedPlan && (
        <TextButton
          isDisabled={isOffline}
          label="Delete plan"
          onPress={() => setIsConfirming(true)}
          tone="danger"
        />
      )}
    </Sheet>
  );
}
