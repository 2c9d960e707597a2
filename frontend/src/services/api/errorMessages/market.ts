import type { ErrorMessages } from '@/services/api/errorMessages/general';

export const MARKET_ERROR_MESSAGES: ErrorMessages = {
  assetNotFound: 'Evenkeel doesn’t cover this asset.',
  watchlistFull: 'Your watchlist is full. Remove an asset, or get Pro to watch more.',
};
