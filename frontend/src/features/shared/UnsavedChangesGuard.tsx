import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DISCARD_PROMPT } from '@/features/shared/discardPrompt';

type UnsavedChangesGuardProps = { hasChanges: boolean };

/** Asks before the back button or gesture discards a form. After a save, leave once `hasChanges` is false. */
export function UnsavedChangesGuard({ hasChanges }: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      {...DISCARD_PROMPT}
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
