import type { ConnectionSummary, VenueList } from '@/services/api/generated';

export const OKX_CONNECTION: ConnectionSummary = {
  extraSymbols: [],
  hasKey: true,
  historyGaps: [],
  historyStartAt: '2025-12-05T15:00:00Z',
  id: '00000000-0000-4000-8000-0000000000c1',
  isPaused: false,
  keyExpiresAt: null,
  kind: 'api',
  lastSyncAt: '2026-03-04T15:00:00Z',
  name: 'OKX',
  nextSyncAt: null,
  orphanCloseCount: 0,
  problem: null,
  status: 'ok',
  syncProgress: 1,
  tradeCount: 12,
  unreadSymbols: [],
  venue: 'okx',
  warnings: [],
};

const FIELD = { hint: null, isRequired: true, options: [] };

export const VENUES: VenueList = {
  fileBrokerNames: ['Schwab'],
  items: [
    {
      fields: [
        { ...FIELD, inputType: 'text', label: 'API key', name: 'apiKey' },
        { ...FIELD, inputType: 'secret', label: 'Secret key', name: 'apiSecret' },
        {
          ...FIELD,
          inputType: 'choice',
          label: 'Site you log in to',
          name: 'region',
          options: [{ label: 'Global', value: 'www.okx.com' }],
        },
      ],
      historyDays: 89,
      historyNote: 'OKX shares the last 3 months.',
      id: 'okx',
      keyPageUrl: 'https://example.com/keys',
      markets: 'Spot and perpetuals',
      name: 'OKX',
      needsSymbols: false,
      steps: ['Tick Read only.'],
    },
  ],
  serverAddresses: [],
};
