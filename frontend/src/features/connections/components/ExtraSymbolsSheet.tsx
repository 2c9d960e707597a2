import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import {
  useSyncConnectionMutation,
  useUpdateConnectionMutation,
  type ConnectionSummary,
} from '@/services/api/generated';

const schema = z.object({
  symbols: z.string().transform((text) =>
    text
      .toUpperCase()
      .replaceAll(/[/_-]/g, '')
      .split(/[\s,]+/)
      .filter(Boolean),
  ),
});

type ExtraSymbolsSheetProps = { connection: ConnectionSummary; isVisible: boolean; onClose: () => void };

export function ExtraSymbolsSheet({ connection, isVisible, onClose }: ExtraSymbolsSheetProps) {
  const [updateConnection, { error, isLoading }] = useUpdateConnectionMutation();
  const [syncConnection] = useSyncConnectionMutation();
  const { control, handleSubmit } = useForm({
    defaultValues: { symbols: connection.extraSymbols.join(', ') },
    resolver: zodResolver(schema),
  });

  const saveSymbols = handleSubmit(async ({ symbols }) => {
    const connectionId = connection.id;
    const result = await updateConnection({ connectionId, connectionUpdate: { extraSymbols: symbols } });
    if (result.error) return;
    void syncConnection({ connectionId });
    onClose();
  });

  return (
    <Sheet
      footer={<Button isLoading={isLoading} label="Save and sync" onPress={() => void saveSymbols()} />}
      isVisible={isVisible}
      onClose={onClose}
      title="Missing a coin?"
    >
      <Text color="muted" variant="bodyLarge">
        {connection.name} lists trades one pair at a time. We look up the coins you hold, so a coin that you
        have sold out of needs naming.
      </Text>
      <FormTextField
        autoCapitalize="characters"
        autoCorrect={false}
        control={control}
        hint="Up to 50 whole pairs, with commas between them."
        label="Spot pairs"
        name="symbols"
        placeholder="PEPEUSDT, LINKBTC"
      />
      <ErrorNotice error={error} />
    </Sheet>
  );
}
