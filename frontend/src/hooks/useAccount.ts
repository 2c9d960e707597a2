import { createContext, use } from 'react';

import type { Account } from '@/services/api/generated';

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in user's account, with its tier limits, time zone and currency. It works offline. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in route');
  return account;
}
