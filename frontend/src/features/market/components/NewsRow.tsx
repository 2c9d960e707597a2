import { openBrowserAsync } from 'expo-web-browser';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { openAsset } from '@/features/market/navigation';
import { useAccount } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { NewsItem } from '@/services/api/generated';
import { formatAge } from '@/utils/dates';

type NewsRowProps = {
  /** Whether the screen is already about the headline's asset. */
  isAssetShown?: boolean;
  item: NewsItem;
};

/** A headline. It opens its article, or its asset if it has no link. */
export function NewsRow({ isAssetShown = false, item }: NewsRowProps) {
  const { timezone } = useAccount();
  const now = useCurrentTime();
  const { displaySymbol, isSimulated, publishedAt, source, symbol, title, url } = item;
  const details = [
    !isAssetShown && displaySymbol,
    formatAge(publishedAt, timezone, now),
    isSimulated ? 'Simulated data' : source,
  ];
  const row = { subtitle: details.filter(Boolean).join(' · '), title };

  if (url) {
    const icon = <Icon color="muted" name="externalLink" size={16} />;
    return <ListRow {...row} onPress={() => void openBrowserAsync(url)} trailing={icon} />;
  }
  return <ListRow {...row} onPress={symbol && !isAssetShown ? () => openAsset(symbol) : undefined} />;
}
