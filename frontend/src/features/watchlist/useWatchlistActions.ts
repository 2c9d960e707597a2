import { showToast } from '@/components/ui/Toasts';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import {
  api,
  useReorderWatchlistMutation,
  useUnwatchAssetMutation,
  useWatchAssetMutation,
  type Watchlist,
} from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { playSelectionHaptic } from '@/utils/haptics';
import { openPaywall } from '@/utils/navigation';

/** Edits the watchlist. Each action resolves to whether it was saved, and reports a failure itself. */
export function useWatchlistActions() {
  const dispatch = useAppDispatch();
  const [watchAsset, watching] = useWatchAssetMutation();
  const [unwatchAsset, unwatching] = useUnwatchAssetMutation();
  const [reorderWatchlist] = useReorderWatchlistMutation();

  async function applyChange(request: Promise<{ data?: Watchlist; error?: unknown }>): Promise<boolean> {
    const { data, error } = await request;
    if (data) {
      playSelectionHaptic();
      dispatch(api.util.updateQueryData('getWatchlist', undefined, () => data));
    } else if (getErrorCode(error) === 'watchlistFull') {
      openPaywall('watchlist');
    } else {
      showToast({ message: getErrorMessage(error), title: 'Watchlist not changed', tone: 'danger' });
    }
    return data !== undefined;
  }

  return {
    addSymbol: (symbol: string) => applyChange(watchAsset({ watchlistAddition: { symbol } })),
    isSaving: watching.isLoading || unwatching.isLoading,
    removeSymbol: (symbol: string) => applyChange(unwatchAsset({ symbol })),
    reorderSymbols: (symbols: string[]) => applyChange(reorderWatchlist({ watchlistOrder: { symbols } })),
  };
}
