import { useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { AccountSizeSheet } from '@/features/account/components/AccountSizeSheet';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { TimezoneSheet } from '@/features/shared/TimezoneSheet';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetSettingOptionsQuery, useUpdateAccountMutation } from '@/services/api/generated';
import { formatTimezone } from '@/utils/dates';
import { formatMoney } from '@/utils/numbers';

export function TradingSettings() {
  const { accountSize, baseCurrency, timezone } = useAccount();
  const { data: options } = useCachedQuery(useGetSettingOptionsQuery());
  const [updateAccount, { error, isLoading }] = useUpdateAccountMutation();
  const [openSheet, setOpenSheet] = useState<'accountSize' | 'currency' | 'timezone' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function changeCurrency(currency: string) {
    const { data } = await updateAccount({ accountUpdate: { baseCurrency: currency } });
    // The stored amount now counts in the new currency, so the user confirms it.
    if (data?.accountSize && currency !== baseCurrency) setOpenSheet('accountSize');
  }

  return (
    <>
      <ListCard>
        <ListRow
          isDisabled={isLoading}
          onPress={() => setOpenSheet('timezone')}
          title="Time zone"
          value={formatTimezone(timezone)}
        />
        <ListRow
          isDisabled={isLoading}
          onPress={() => setOpenSheet('currency')}
          title="Currency"
          value={baseCurrency}
        />
        <ListRow
          onPress={() => setOpenSheet('accountSize')}
          title="Account size"
          value={accountSize ? formatMoney(accountSize, baseCurrency, { isWhole: true }) : 'Not set'}
        />
      </ListCard>
      <ErrorNotice error={error} />
      <TimezoneSheet
        isVisible={openSheet === 'timezone'}
        onClose={closeSheet}
        onSelect={(value) => updateAccount({ accountUpdate: { timezone: value } })}
        value={timezone}
      />
      <OptionSheet
        isVisible={openSheet === 'currency'}
        onClose={closeSheet}
        onSelect={changeCurrency}
        options={(options?.currencies ?? [baseCurrency]).map((currency) => ({
          label: currency,
          value: currency,
        }))}
        title="Currency for totals"
        value={baseCurrency}
      />
      <AccountSizeSheet isVisible={openSheet === 'accountSize'} onClose={closeSheet} />
    </>
  );
}
