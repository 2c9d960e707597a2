import { baseApi as api } from './baseApi';
export const addTagTypes = ['account', 'performance', 'plans', 'trades', 'auth', 'health', 'market'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ['account'],
      }),
      updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
        query: (queryArg) => ({ url: `/account`, method: 'PATCH', body: queryArg.accountUpdate }),
        invalidatesTags: ['account', 'performance', 'plans', 'trades'],
      }),
      acceptDisclaimer: build.mutation<AcceptDisclaimerApiResponse, AcceptDisclaimerApiArg>({
        query: () => ({ url: `/account/disclaimer`, method: 'POST' }),
        invalidatesTags: ['account'],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({ url: `/auth/register`, method: 'POST', body: queryArg.registration }),
        invalidatesTags: ['auth'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.credentials }),
        invalidatesTags: ['auth'],
      }),
      checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      listLevels: build.query<ListLevelsApiResponse, ListLevelsApiArg>({
        query: (queryArg) => ({
          url: `/levels`,
          params: {
            symbol: queryArg['symbol'],
            timeframe: queryArg.timeframe,
          },
        }),
        providesTags: ['market'],
      }),
      searchAssets: build.query<SearchAssetsApiResponse, SearchAssetsApiArg>({
        query: (queryArg) => ({
          url: `/assets`,
          params: {
            query: queryArg.query,
            assetClass: queryArg.assetClass,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['market'],
      }),
      getAsset: build.query<GetAssetApiResponse, GetAssetApiArg>({
        query: (queryArg) => ({ url: `/assets/${encodeURIComponent(String(queryArg['symbol']))}` }),
        providesTags: ['market'],
      }),
      listQuotes: build.query<ListQuotesApiResponse, ListQuotesApiArg>({
        query: (queryArg) => ({
          url: `/quotes`,
          params: {
            symbols: queryArg.symbols,
          },
        }),
        providesTags: ['market'],
      }),
      listBars: build.query<ListBarsApiResponse, ListBarsApiArg>({
        query: (queryArg) => ({
          url: `/bars`,
          params: {
            symbol: queryArg['symbol'],
            timeframe: queryArg.timeframe,
            until: queryArg.until,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['market'],
      }),
      listNews: build.query<ListNewsApiResponse, ListNewsApiArg>({
        query: (queryArg) => ({
          url: `/news`,
          params: {
            symbols: queryArg.symbols,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['market'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetAccountApiResponse = /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Successful Response */ Account;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type AcceptDisclaimerApiResponse = /** status 200 Successful Response */ Account;
export type AcceptDisclaimerApiArg = void;
export type SignUpApiResponse = /** status 201 Successful Response */ SessionToken;
export type SignUpApiArg = {
  registration: Registration;
};
export type SignInApiResponse = /** status 200 Successful Response */ SessionToken;
export type SignInApiArg = {
  credentials: Credentials;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type ListLevelsApiResponse = /** status 200 Successful Response */ PagePriceLevel;
export type ListLevelsApiArg = {
  symbol: string;
  timeframe?: Timeframe;
};
export type SearchAssetsApiResponse = /** status 200 Successful Response */ PageAssetSummary;
export type SearchAssetsApiArg = {
  query?: string;
  assetClass?: AssetClass | null;
  limit?: number;
};
export type GetAssetApiResponse = /** status 200 Successful Response */ AssetDetail;
export type GetAssetApiArg = {
  symbol: string;
};
export type ListQuotesApiResponse = /** status 200 Successful Response */ PageQuote;
export type ListQuotesApiArg = {
  /** Comma-separated symbols. */
  symbols: string;
};
export type ListBarsApiResponse = /** status 200 Successful Response */ CandleSeries;
export type ListBarsApiArg = {
  symbol: string;
  timeframe?: Timeframe;
  until?: string | null;
  limit?: number;
};
export type ListNewsApiResponse = /** status 200 Successful Response */ PageNewsItem;
export type ListNewsApiArg = {
  symbols?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type Tier = 'free' | 'pro';
export type TierLimits = {
  weeklyReportCount: number;
  monthlyReportCount: number;
  dailyScanCount: number | null;
  visibleMatchCount: number | null;
  visibleClosedTradeCount: number | null;
  connectionCount: number;
  watchlistSize: number | null;
  hasFullPerformanceHistory: boolean;
  hasEntryConditionChecks: boolean;
  hasAutomaticSync: boolean;
  hasAlerts: boolean;
  hasReviews: boolean;
};
export type CreditBalance = {
  total: number;
  weekly: number;
  monthly: number;
  pack: number;
  referral: number;
  /** Null on a tier without a weekly credit. */
  nextWeeklyGrantAt: string | null;
};
export type Account = {
  id: string;
  email: string;
  isEmailVerified: boolean;
  disclaimerAccepted: boolean;
  tier: Tier;
  limits: TierLimits;
  /** All credits that can be spent now. */
  reportCredits: number;
  credits: CreditBalance;
  inviteCode: string;
  timezone: string;
  baseCurrency: string;
  accountSize: string | null;
};
export type ErrorResponse = {
  code:
    | 'assetNotFound'
    | 'bodyTooLarge'
    | 'connectionLimit'
    | 'connectionPaused'
    | 'emailTaken'
    | 'internalError'
    | 'invalidCredentials'
    | 'invalidRequest'
    | 'noCredits'
    | 'notFound'
    | 'proRequired'
    | 'rateLimited'
    | 'serviceUnavailable'
    | 'unauthorized';
  message: string;
  fields: {
    [key: string]: string;
  };
};
export type AccountUpdate = {
  timezone?: string | null;
  baseCurrency?: string | null;
  accountSize?: string | null;
};
export type SessionToken = {
  token: string;
};
export type Registration = {
  email: string;
  password: string;
  timezone: string;
};
export type Credentials = {
  email: string;
  password: string;
};
export type LevelKind = 'support' | 'resistance';
export type PriceLevel = {
  price: number;
  kind: LevelKind;
  /** How many times price turned here. */
  touchCount: number;
  lastTouchAt: string;
  /** From the current price; negative below it. */
  distancePct: number;
};
export type PagePriceLevel = {
  items: PriceLevel[];
  nextCursor: string | null;
};
export type Timeframe = '5m' | '15m' | '1h' | '1d';
export type AssetClass = 'stock' | 'crypto' | 'etf' | 'index' | 'commodity' | 'forex';
export type AssetSummary = {
  symbol: string;
  displaySymbol: string;
  name: string;
  assetClass: AssetClass;
  currency: string;
  pricePrecision: number;
};
export type PageAssetSummary = {
  items: AssetSummary[];
  nextCursor: string | null;
};
export type AssetDetail = {
  symbol: string;
  displaySymbol: string;
  name: string;
  assetClass: AssetClass;
  currency: string;
  pricePrecision: number;
  timeframes: Timeframe[];
  nextEarningsDate: string | null;
};
export type Quote = {
  symbol: string;
  price: number;
  change: number | null;
  changePct: number | null;
  asOf: string;
  isLive: boolean;
  isStale: boolean;
  isMarketOpen: boolean;
  isSimulated: boolean;
};
export type PageQuote = {
  items: Quote[];
  nextCursor: string | null;
};
export type Candle = {
  time: string;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
};
export type CandleSeries = {
  asset: AssetSummary;
  timeframe: Timeframe;
  items: Candle[];
  asOf: string | null;
  isStale: boolean;
  isSimulated: boolean;
};
export type NewsItem = {
  id: string;
  symbol: string | null;
  title: string;
  source: string;
  url: string | null;
  publishedAt: string;
  isSimulated: boolean;
};
export type PageNewsItem = {
  items: NewsItem[];
  nextCursor: string | null;
};
export const {
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateAccountMutation,
  useAcceptDisclaimerMutation,
  useSignUpMutation,
  useSignInMutation,
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  useListLevelsQuery,
  useLazyListLevelsQuery,
  useSearchAssetsQuery,
  useLazySearchAssetsQuery,
  useGetAssetQuery,
  useLazyGetAssetQuery,
  useListQuotesQuery,
  useLazyListQuotesQuery,
  useListBarsQuery,
  useLazyListBarsQuery,
  useListNewsQuery,
  useLazyListNewsQuery,
} = injectedRtkApi;
