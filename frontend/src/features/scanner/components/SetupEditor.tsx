import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PlanRulesEditor } from '@/features/plans/components/PlanRulesEditor';
import { TemplatePicker } from '@/features/plans/components/TemplatePicker';
import { convertToDraft, describeRuleCount, listEnabledConditions, type Rule } from '@/features/plans/rules';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { UnsavedChangesGuard } from '@/features/shared/UnsavedChangesGuard';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSaveScannerSetupMutation, type CatalogTemplate } from '@/services/api/generated';
import { playSuccessHaptic } from '@/utils/haptics';

type Setup = Pick<CatalogTemplate, 'direction' | 'name' | 'template'> & { rules: Rule[] };

type SetupEditorProps = { initialSetup: Setup };

export function SetupEditor({ initialSetup }: SetupEditorProps) {
  const isOffline = useIsOffline();
  const [editedSetup, setEditedSetup] = useState<Setup>();
  const [templateChangeCount, setTemplateChangeCount] = useState(0);
  const [isValid, setIsValid] = useState(true);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [saveSetup, { error, isLoading, isSuccess }] = useSaveScannerSetupMutation();
  const setup = editedSetup ?? initialSetup;
  const { direction, name, rules, template } = setup;
  const hasCondition = listEnabledConditions(rules).length > 0;

  // The guard has to see that nothing is unsaved before the screen is left.
  useEffect(() => {
    if (!isSuccess) return;
    playSuccessHaptic();
    router.dismissTo('/scanner');
  }, [isSuccess]);

  function changeTemplate(selected: CatalogTemplate) {
    setEditedSetup(selected);
    setTemplateChangeCount(templateChangeCount + 1);
    setIsValid(true);
    setIsPickerVisible(false);
  }

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={error} />
          {!hasCondition && (
            <Notice message="Switch on at least one entry condition to scan." tone="warning" />
          )}
          <Button
            isDisabled={isOffline || !isValid || !hasCondition}
            isLoading={isLoading}
            label="Save scanner"
            onPress={() =>
              void saveSetup({ scannerSetup: { direction, rules: rules.map(convertToDraft), template } })
            }
          />
        </>
      }
      subtitle={describeRuleCount(rules)}
      title="Scanner rules"
    >
      <SectionHeader
        action={{ label: 'Change template', onPress: () => setIsPickerVisible(true) }}
        title={name}
      />
      <Text color="muted" variant="caption">
        These are the {direction} rules. Saving mirrors them for {direction === 'long' ? 'short' : 'long'},
        and both appear in your plans.
      </Text>
      <PlanRulesEditor
        direction={direction}
        key={templateChangeCount}
        onChange={(newRules) => setEditedSetup({ ...setup, rules: newRules })}
        onValidityChange={setIsValid}
        rules={rules}
      />
      <Sheet isVisible={isPickerVisible} onClose={() => setIsPickerVisible(false)} title="Template">
        <TemplatePicker onSelect={changeTemplate} />
      </Sheet>
      <UnsavedChangesGuard hasChanges={(editedSetup !== undefined || !isValid) && !isSuccess} />
    </Screen>
  );
}
