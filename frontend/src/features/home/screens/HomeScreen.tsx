import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/textMetrics';
import { Touchable } from '@/components/ui/Touchable';
import { Spacing } from '@/constants/theme';
import { InboxButton } from '@/features/alerts/components/InboxButton';
import { FirstRunChecklist } from '@/features/home/components/FirstRunChecklist';
import { Shortcuts } from '@/features/home/components/Shortcuts';
import { NewsSection } from '@/features/market/components/NewsSection';
import { useMarketPolling } from '@/features/market/freshness';
import { TodayCard } from '@/features/performance/components/TodayCard';
import { WatchlistSection } from '@/features/watchlist/components/WatchlistSection';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { addTagTypes, api, useGetHomeQuery, useListHomeNewsQuery } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { formatInstant } from '@/utils/dates';

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen() {
  const { timezone } = useAccount();
  const dispatch = useAppDispatch();
  const now = useCurrentTime();
  const isNarrow = useIsNarrow();
  const polling = useMarketPolling();
  const news = useCachedQuery(useListHomeNewsQuery(undefined, polling));
  const result = useGetHomeQuery(undefined, polling);
  const home = useCachedQuery(result);
  const date = formatInstant(now, 'EEE d MMM', timezone);
  // A cached reply cannot say whether the market is open now.
  const isNewYorkOpen = result.error ? undefined : result.data?.isNewYorkOpen;

  function refreshSections() {
    dispatch(api.util.invalidateTags([...addTagTypes]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <Screen
      actions={
        <>
          <InboxButton />
          <IconButton color="accent" icon="person" label="Account" onPress={() => router.push('/account')} />
        </>
      }
      isTab
      onRefresh={refreshSections}
      subtitle={
        isNewYorkOpen === undefined
          ? date
          : `${date} · ${isNarrow ? 'NY' : 'New York is'} ${isNewYorkOpen ? 'open' : 'closed'}`
      }
      title={isNarrow ? 'Hello' : getGreeting(Number(formatInstant(now, 'H', timezone)))}
    >
      <Touchable aria-label="Search assets" onPress={() => router.push('/search')}>
        <Card style={styles.search}>
          <Icon color="muted" name="search" />
          <Text color="muted" numberOfLines={1} variant="bodyLarge">
            Search stocks, crypto, forex…
          </Text>
        </Card>
      </Touchable>
      <TodayCard />
      <Shortcuts now={now} />
      {home.data?.checklist && <FirstRunChecklist checklist={home.data.checklist} />}
      <WatchlistSection />
      <NewsSection news={news} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { alignItems: 'center', flexDirection: 'row', paddingVertical: Spacing.md },
});
