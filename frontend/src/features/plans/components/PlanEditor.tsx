import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toasts';
import { PlanRulesEditor } from '@/features/plans/components/PlanRulesEditor';
import { type PlanSettings, PlanSettingsSheet } from '@/features/plans/components/PlanSettingsSheet';
import { convertToDraft, describeRuleCount, type Rule } from '@/features/plans/rules';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { UnsavedChangesGuard } from '@/features/shared/UnsavedChangesGuard';
import { useIsOffline } from '@/hooks/useIsOffline';
import {
  type Side,
  type TemplateKey,
  type TradingPlan,
  useCreatePlanMutation,
  useUpdatePlanMutation,
} from '@/services/api/generated';
import { playSuccessHaptic } from '@/utils/haptics';

type PlanValues = PlanSettings & { direction: Side; rules: Rule[]; template: TemplateKey };

/** Without `savedPlan`, saving creates a plan. */
type PlanEditorProps = { initialValues: PlanValues; savedPlan?: TradingPlan };

function serializeValues({ isDefault, isScannerPlan, name }: PlanSettings, rules: Rule[]): string {
  return JSON.stringify([isDefault, isScannerPlan, name, rules.map(convertToDraft)]);
}

export function PlanEditor({ initialValues, savedPlan }: PlanEditorProps) {
  const { direction, template } = initialValues;
  const isOffline = useIsOffline();
  // Until the user edits, a refresh may still replace a cached plan.
  const [editedSettings, setSettings] = useState<PlanSettings>();
  const [editedRules, setRules] = useState<Rule[]>();
  const settings = editedSettings ?? initialValues;
  const rules = editedRules ?? initialValues.rules;
  const [isValid, setIsValid] = useState(true);
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const [createPlan, creation] = useCreatePlanMutation();
  const [updatePlan, update] = useUpdatePlanMutation();
  const hasChanges = serializeValues(settings, rules) !== serializeValues(initialValues, initialValues.rules);

  // The guard has to see that nothing is unsaved before the screen is left.
  useEffect(() => {
    if (isFinished) router.dismissTo('/plan');
  }, [isFinished]);

  async function savePlan() {
    const { isDefault, isScannerPlan, name } = settings;
    if (!name.trim()) return setIsSettingsOpen(true);
    const values = { isScannerPlan, name, rules: rules.map(convertToDraft) };
    const result = savedPlan
      ? await updatePlan({ planId: savedPlan.id, planUpdate: { ...values, isDefault: isDefault || null } })
      : await createPlan({ planCreate: { ...values, direction, template } });
    if (result.error) return;
    playSuccessHaptic();
    showToast({
      message: savedPlan && 'Past trades keep their results.',
      title: 'Plan saved',
      tone: 'success',
    });
    setIsFinished(true);
  }

  function finishDeletion() {
    setIsSettingsOpen(false);
    showToast({ icon: 'delete', title: 'Plan deleted' });
    setIsFinished(true);
  }

  return (
    <Screen
      actions={<IconButton icon="edit" label="Plan settings" onPress={() => setIsSettingsOpen(true)} />}
      footer={
        <>
          <ErrorNotice error={creation.error ?? update.error} />
          <Button
            isDisabled={isOffline || !isValid || (savedPlan !== undefined && !hasChanges)}
            isLoading={creation.isLoading || update.isLoading}
            label="Save plan"
            onPress={() => void savePlan()}
          />
        </>
      }
      subtitle={describeRuleCount(rules) + (settings.isScannerPlan ? ' · used by the scanner' : '')}
      title={settings.name.trim() || 'Unnamed plan'}
    >
      <PlanRulesEditor
        direction={direction}
        initialTopic={savedPlan ? 'risk' : 'entry'}
        onChange={setRules}
        onValidityChange={setIsValid}
        rules={rules}
      />
      <PlanSettingsSheet
        direction={direction}
        isVisible={isSettingsOpen}
        onChange={setSettings}
        onClose={() => setIsSettingsOpen(false)}
        onDeleted={finishDeletion}
        savedPlan={savedPlan}
        settings={settings}
      />
      <UnsavedChangesGuard hasChanges={(hasChanges || !isValid) && !isFinished} />
    </Screen>
  );
}
