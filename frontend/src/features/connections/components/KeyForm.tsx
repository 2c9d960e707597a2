import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ConnectionLimitNotice } from '@/features/connections/components/ConnectionLimitNotice';
import { KeyInput } from '@/features/connections/components/KeyInput';
import { SetupSteps } from '@/features/connections/components/SetupSteps';
import { buildDefaultValues, buildKeySchema, type KeyValues } from '@/features/connections/keyForm';
import { openConnection } from '@/features/connections/navigation';
import { useVenueAccess } from '@/features/connections/useVenueAccess';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { UnsavedChangesGuard } from '@/features/shared/UnsavedChangesGuard';
import { useIsOffline } from '@/hooks/useIsOffline';
import { isApiError } from '@/services/api/errors';
import { useConnectVenueMutation, type VenueGuide } from '@/services/api/generated';
import { playSuccessHaptic } from '@/utils/haptics';

type KeyFormProps = { guide: VenueGuide; serverAddresses: string[] };

export function KeyForm({ guide, serverAddresses }: KeyFormProps) {
  const isOffline = useIsOffline();
  const [connectVenue, { data: connection, error, isLoading }] = useConnectVenueMutation();
  const isLocked = useVenueAccess().isVenueLocked(guide.id);
  const { control, formState, handleSubmit, setError } = useForm<KeyValues>({
    defaultValues: buildDefaultValues(guide.fields),
    resolver: zodResolver(buildKeySchema(guide.fields)),
  });

  // An effect, because the guard must be lifted before the screen is left.
  useEffect(() => {
    if (!connection) return;
    playSuccessHaptic();
    router.dismissTo('/connections');
    openConnection(connection.id);
  }, [connection]);

  const submitKey = handleSubmit(async (values) => {
    const result = await connectVenue({ keySubmission: { ...values, venue: guide.id } });
    for (const name of Object.keys(isApiError(result.error) ? result.error.fields : {}))
      setError(name, { message: 'This doesn’t look right. Copy it again.' });
  });

  return (
    <Screen
      footer={
        <>
          {isLocked ? <ConnectionLimitNotice /> : <ErrorNotice error={error} />}
          <Button
            isDisabled={isOffline || isLocked}
            isLoading={isLoading}
            label={isLoading ? 'Checking your key' : `Connect ${guide.name}`}
            onPress={() => void submitKey()}
          />
        </>
      }
      subtitle={guide.markets}
      title={guide.name}
    >
      <SetupSteps guide={guide} serverAddresses={serverAddresses} />
      <SectionHeader title="Enter it here" />
      {guide.fields.map((field) => (
        <KeyInput control={control} field={field} key={field.name} />
      ))}
      <Notice
        icon="shield"
        message={`Your key is stored encrypted, and refused if it can trade or move money. ${guide.historyNote}`}
        tone="muted"
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty && !connection} />
    </Screen>
  );
}
