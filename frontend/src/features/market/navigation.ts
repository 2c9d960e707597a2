import { router } from 'expo-router';

export function openAsset(symbol: string): void {
  router.push({ params: { symbol }, pathname: '/asset/[symbol]' });
}
