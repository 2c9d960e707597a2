import { router } from 'expo-router';

import type { ListTradesApiArg } from '@/services/api/generated';

export type OpenTrades = (title: string, filters: ListTradesApiArg) => void;

/** Opens the closed trades that match `filters`. */
export const openClosedTrades: OpenTrades = (title, filters) => {
  const params = Object.entries(filters).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  router.push({ params: { ...Object.fromEntries(params), status: 'closed', title }, pathname: '/trades' });
};
