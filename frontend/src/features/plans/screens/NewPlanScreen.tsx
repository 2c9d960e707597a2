import { router } from 'expo-router';

import { Screen } from '@/components/ui/Screen';
import { TemplatePicker } from '@/features/plans/components/TemplatePicker';

export function NewPlanScreen() {
  return (
    <Screen subtitle="Pick a template. You can change every rule" title="New plan">
      <TemplatePicker
        onSelect={({ direction, template }) =>
          router.push({ params: { direction, template }, pathname: '/plans/create' })
        }
      />
    </Screen>
  );
}
