import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { showToast } from '@/components/ui/Toasts';
import { useRequestNotificationPermissionMutation } from '@/features/alerts/alertsApi';
import { AlertsLocked } from '@/features/alerts/components/AlertsLocked';
import { PriceFields } from '@/features/alerts/components/PriceFields';
import { getDirection, priceFormSchema } from '@/features/alerts/priceForm';
import { useEmailVerification } from '@/features/alerts/useEmailVerification';
import { useLiveQuote } from '@/features/live/useLiveQuote';
import { AssetPickerSheet } from '@/features/market/components/AssetPickerSheet';
import { AssetRow } from '@/features/market/components/AssetRow';
import { AssetSearch } from '@/features/market/components/AssetSearch';
import { QuoteFigures } from '@/features/market/components/QuoteFigures';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { QueryView } from '@/features/shared/QueryView';
import { UnsavedChangesGuard } from '@/features/shared/UnsavedChangesGuard';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOffline } from '@/hooks/useIsOffline';
import {
  useCreateAlertMutation,
  useGetAssetQuery,
  useListQuotesQuery,
  type AssetDetail,
  type Quote,
} from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { goBack } from '@/utils/navigation';

const TITLE = 'New alert';
const TYPE_OPTIONS = [
  { label: 'Price', value: 'price' },
  { label: 'Earnings', value: 'earnings' },
] as const;

export function NewAlertScreen() {
  const { hasAlerts } = useAccount().limits;
  const params = useLocalSearchParams<{ symbol?: string }>();
  const [symbol, setSymbol] = useState(params.symbol);

  if (!hasAlerts) {
    return (
      <Screen title={TITLE}>
        <AlertsLocked />
      </Screen>
    );
  }
  if (!symbol) {
    return (
      <Screen isScrollable={false} subtitle="Choose an asset" title={TITLE}>
        <AssetSearch onSelect={(asset) => setSymbol(asset.symbol)} />
      </Screen>
    );
  }
  return <AlertFormLoader key={symbol} onChangeSymbol={setSymbol} symbol={symbol} />;
}

type AlertFormLoaderProps = { onChangeSymbol: (symbol: string) => void; symbol: string };

function AlertFormLoader({ onChangeSymbol, symbol }: AlertFormLoaderProps) {
  const asset = useCachedQuery(useGetAssetQuery({ symbol }));
  const quotes = useListQuotesQuery({ symbols: symbol }, { refetchOnMountOrArgChange: true });

  if (asset.data && quotes.data) {
    return (
      <AlertForm asset={asset.data} fetchedQuote={quotes.data.items[0]} onChangeSymbol={onChangeSymbol} />
    );
  }
  const refetch = () => Promise.all([asset.refetch(), quotes.refetch()]);
  return (
    <Screen title={TITLE}>
      <QueryView
        query={{ error: asset.error ?? quotes.error, refetch }}
        skeleton={<SkeletonRows rowCount={3} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}

type AlertFormProps = { asset: AssetDetail; fetchedQuote?: Quote; onChangeSymbol: (symbol: string) => void };

function AlertForm({ asset, fetchedQuote, onChangeSymbol }: AlertFormProps) {
  const { isEmailVerified } = useAccount();
  const isOffline = useIsOffline();
  const price = useLiveQuote(asset.symbol, fetchedQuote)?.price;
  const [type, setType] = useState<'price' | 'earnings'>('price');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [createAlert, creation] = useCreateAlertMutation();
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const startVerification = useEmailVerification();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { threshold: '' },
    resolver: zodResolver(priceFormSchema),
  });

  const leaveForm = useEffectEvent((isEmailEnabled: boolean) => {
    showToast({ icon: 'check', title: 'Alert set', tone: 'success' });
    if (type === 'earnings') void requestPermission();
    if (isEmailEnabled && !isEmailVerified) startVerification('replace');
    else goBack();
  });
  // After the render that releases the unsaved-changes guard.
  useEffect(() => {
    if (creation.data) leaveForm(creation.data.isEmailEnabled);
  }, [creation.data]);

  function submitForm() {
    const { symbol } = asset;
    if (type === 'earnings') void createAlert({ alertCreate: { symbol, type } });
    else if (price !== undefined) {
      void handleSubmit(({ threshold }) =>
        createAlert({ alertCreate: { direction: getDirection(threshold, price), symbol, threshold, type } }),
      )();
    }
  }

  return (
    <Screen
      footer={
        <Button
          isDisabled={isOffline || (type === 'price' && price === undefined)}
          isLoading={creation.isLoading}
          label="Set alert"
          onPress={submitForm}
        />
      }
      title={TITLE}
    >
      <ListCard leadTone="accent">
        <AssetRow
          asset={asset}
          onPress={() => setIsPickerVisible(true)}
          trailing={<QuoteFigures asset={asset} fetchedQuote={fetchedQuote} sparkline={[]} />}
        />
      </ListCard>
      {asset.assetClass === 'stock' && (
        <SegmentedControl label="Alert type" onChange={setType} options={TYPE_OPTIONS} value={type} />
      )}
      {type === 'earnings' && <Notice icon="calendar" message={describeEarningsAlert(asset)} />}
      {type === 'price' && price !== undefined && (
        <PriceFields asset={asset} control={control} price={price} />
      )}
      {type === 'price' && price === undefined && (
        <EmptyState
          action={{ label: 'Choose another asset', onPress: () => setIsPickerVisible(true) }}
          icon="candles"
          message={`A price alert needs prices, and ${asset.displaySymbol} has none yet.`}
          title="No prices to watch"
          tone="muted"
        />
      )}
      <ErrorNotice error={creation.error} />
      <AssetPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={({ symbol }) => onChangeSymbol(symbol)}
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty && !creation.isSuccess} />
    </Screen>
  );
}

function describeEarningsAlert({ displaySymbol, nextEarningsDate }: AssetDetail): string {
  const nextDate = nextEarningsDate
    ? `The next date is ${formatDate(nextEarningsDate, { hasWeekday: true })}.`
    : 'The next date isn’t known yet.';
  return `You’ll hear the day before each ${displaySymbol} earnings report. ${nextDate}`;
}
