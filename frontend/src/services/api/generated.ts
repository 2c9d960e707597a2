import { baseApi as api } from './baseApi';
export const addTagTypes = ['account', 'performance', 'plans', 'trades', 'auth', 'health'] as const;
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
export const {
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateAccountMutation,
  useAcceptDisclaimerMutation,
  useSignUpMutation,
  useSignInMutation,
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
} = injectedRtkApi;
