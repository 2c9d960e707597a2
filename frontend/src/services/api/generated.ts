import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'account',
  'alerts',
  'performance',
  'plans',
  'trades',
  'auth',
  'billingCatalog',
  'connections',
  'reviews',
  'scan',
  'watchlist',
  'health',
  'reports',
  'market',
  'imports',
  'importPreviews',
  'exports',
  'inbox',
  'ruleCatalog',
] as const;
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
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/account`, method: 'DELETE' }),
        invalidatesTags: ['account'],
      }),
      updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
        query: (queryArg) => ({ url: `/account`, method: 'PATCH', body: queryArg.accountUpdate }),
        invalidatesTags: ['account', 'alerts', 'performance', 'plans', 'trades'],
      }),
      acceptDisclaimer: build.mutation<AcceptDisclaimerApiResponse, AcceptDisclaimerApiArg>({
        query: () => ({ url: `/account/disclaimer`, method: 'POST' }),
        invalidatesTags: ['account'],
      }),
      markCreditGrantsSeen: build.mutation<MarkCreditGrantsSeenApiResponse, MarkCreditGrantsSeenApiArg>({
        query: (queryArg) => ({ url: `/account/seen-grants`, method: 'POST', body: queryArg.seenGrants }),
        invalidatesTags: ['account'],
      }),
      getSettingOptions: build.query<GetSettingOptionsApiResponse, GetSettingOptionsApiArg>({
        query: () => ({ url: `/account/options` }),
        providesTags: ['account'],
      }),
      getAccountExport: build.query<GetAccountExportApiResponse, GetAccountExportApiArg>({
        query: () => ({ url: `/account/export` }),
        providesTags: ['account'],
      }),
      getAlerts: build.query<GetAlertsApiResponse, GetAlertsApiArg>({
        query: () => ({ url: `/alerts` }),
        providesTags: ['alerts'],
      }),
      createAlert: build.mutation<CreateAlertApiResponse, CreateAlertApiArg>({
        query: (queryArg) => ({ url: `/alerts`, method: 'POST', body: queryArg.alertCreate }),
        invalidatesTags: ['alerts'],
      }),
      updateAlert: build.mutation<UpdateAlertApiResponse, UpdateAlertApiArg>({
        query: (queryArg) => ({
          url: `/alerts/${encodeURIComponent(String(queryArg.alertId))}`,
          method: 'PATCH',
          body: queryArg.alertUpdate,
        }),
        invalidatesTags: ['alerts'],
      }),
      deleteAlert: build.mutation<DeleteAlertApiResponse, DeleteAlertApiArg>({
        query: (queryArg) => ({
          url: `/alerts/${encodeURIComponent(String(queryArg.alertId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['alerts'],
      }),
      signInWithApple: build.mutation<SignInWithAppleApiResponse, SignInWithAppleApiArg>({
        query: (queryArg) => ({ url: `/auth/apple`, method: 'POST', body: queryArg.appleSignIn }),
        invalidatesTags: ['auth'],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: (queryArg) => ({ url: `/auth/register`, method: 'POST', body: queryArg.registration }),
        invalidatesTags: ['auth'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.credentials }),
        invalidatesTags: ['auth'],
      }),
      requestVerification: build.mutation<RequestVerificationApiResponse, RequestVerificationApiArg>({
        query: () => ({ url: `/auth/verification-request`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
        query: (queryArg) => ({
          url: `/auth/verification`,
          method: 'POST',
          body: queryArg.emailVerification,
        }),
        invalidatesTags: ['auth', 'account'],
      }),
      requestPasswordReset: build.mutation<RequestPasswordResetApiResponse, RequestPasswordResetApiArg>({
        query: (queryArg) => ({
          url: `/auth/password-reset-request`,
          method: 'POST',
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
        query: (queryArg) => ({ url: `/auth/password-reset`, method: 'POST', body: queryArg.passwordReset }),
        invalidatesTags: ['auth'],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({ url: `/auth/password`, method: 'POST', body: queryArg.passwordChange }),
        invalidatesTags: ['auth'],
      }),
      getBillingCatalog: build.query<GetBillingCatalogApiResponse, GetBillingCatalogApiArg>({
        query: () => ({ url: `/billing/catalog` }),
        providesTags: ['billingCatalog'],
      }),
      getEntitlement: build.query<GetEntitlementApiResponse, GetEntitlementApiArg>({
        query: () => ({ url: `/billing/entitlement` }),
        providesTags: ['account'],
      }),
      submitReceipt: build.mutation<SubmitReceiptApiResponse, SubmitReceiptApiArg>({
        query: (queryArg) => ({ url: `/billing/purchases`, method: 'POST', body: queryArg.receipt }),
        invalidatesTags: [
          'account',
          'alerts',
          'connections',
          'performance',
          'plans',
          'reviews',
          'scan',
          'trades',
          'watchlist',
        ],
      }),
      listConnections: build.query<ListConnectionsApiResponse, ListConnectionsApiArg>({
        query: () => ({ url: `/connections` }),
        providesTags: ['connections'],
      }),
      connectVenue: build.mutation<ConnectVenueApiResponse, ConnectVenueApiArg>({
        query: (queryArg) => ({ url: `/connections`, method: 'POST', body: queryArg.keySubmission }),
        invalidatesTags: ['connections'],
      }),
      listVenues: build.query<ListVenuesApiResponse, ListVenuesApiArg>({
        query: () => ({ url: `/connections/venues` }),
        providesTags: ['connections'],
      }),
      getConnection: build.query<GetConnectionApiResponse, GetConnectionApiArg>({
        query: (queryArg) => ({ url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}` }),
        providesTags: ['connections'],
      }),
      updateConnection: build.mutation<UpdateConnectionApiResponse, UpdateConnectionApiArg>({
        query: (queryArg) => ({
          url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}`,
          method: 'PATCH',
          body: queryArg.connectionUpdate,
        }),
        invalidatesTags: ['connections'],
      }),
      removeConnection: build.mutation<RemoveConnectionApiResponse, RemoveConnectionApiArg>({
        query: (queryArg) => ({
          url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}`,
          method: 'DELETE',
          params: {
            keepTrades: queryArg.keepTrades,
          },
        }),
        invalidatesTags: ['connections', 'trades', 'performance'],
      }),
      syncConnection: build.mutation<SyncConnectionApiResponse, SyncConnectionApiArg>({
        query: (queryArg) => ({
          url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}/sync`,
          method: 'POST',
        }),
        invalidatesTags: ['connections'],
      }),
      dismissHistoryGaps: build.mutation<DismissHistoryGapsApiResponse, DismissHistoryGapsApiArg>({
        query: (queryArg) => ({
          url: `/connections/${encodeURIComponent(String(queryArg.connectionId))}/gaps`,
          method: 'DELETE',
        }),
        invalidatesTags: ['connections'],
      }),
      checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
        query: () => ({ url: `/home` }),
        providesTags: ['plans', 'reports', 'trades'],
      }),
      listHomeNews: build.query<ListHomeNewsApiResponse, ListHomeNewsApiArg>({
        query: () => ({ url: `/home/news` }),
        providesTags: ['market', 'watchlist'],
      }),
      listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
        query: (queryArg) => ({
          url: `/imports`,
          params: {
            connectionId: queryArg.connectionId,
          },
        }),
        providesTags: ['connections'],
      }),
      getImport: build.query<GetImportApiResponse, GetImportApiArg>({
        query: (queryArg) => ({ url: `/imports/${encodeURIComponent(String(queryArg.importId))}` }),
        providesTags: ['imports'],
      }),
      undoImport: build.mutation<UndoImportApiResponse, UndoImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['connections', 'trades', 'performance'],
      }),
      answerImport: build.mutation<AnswerImportApiResponse, AnswerImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/answers`,
          method: 'PUT',
          body: queryArg.importAnswersInput,
        }),
        invalidatesTags: ['importPreviews'],
      }),
      commitImport: build.mutation<CommitImportApiResponse, CommitImportApiArg>({
        query: (queryArg) => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/commit`,
          method: 'POST',
        }),
        invalidatesTags: ['imports'],
      }),
      exportTrades: build.query<ExportTradesApiResponse, ExportTradesApiArg>({
        query: () => ({ url: `/exports/trades` }),
        providesTags: ['exports'],
      }),
      listInboxItems: build.query<ListInboxItemsApiResponse, ListInboxItemsApiArg>({
        query: (queryArg) => ({
          url: `/inbox`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['inbox'],
      }),
      getInboxStatus: build.query<GetInboxStatusApiResponse, GetInboxStatusApiArg>({
        query: () => ({ url: `/inbox/status` }),
        providesTags: ['inbox'],
      }),
      markInboxRead: build.mutation<MarkInboxReadApiResponse, MarkInboxReadApiArg>({
        query: (queryArg) => ({ url: `/inbox/read`, method: 'POST', body: queryArg.inboxSelection }),
        invalidatesTags: ['inbox'],
      }),
      getBriefing: build.query<GetBriefingApiResponse, GetBriefingApiArg>({
        query: (queryArg) => ({ url: `/inbox/${encodeURIComponent(String(queryArg.itemId))}/briefing` }),
        providesTags: ['inbox'],
      }),
      updateInboxSettings: build.mutation<UpdateInboxSettingsApiResponse, UpdateInboxSettingsApiArg>({
        query: (queryArg) => ({ url: `/inbox/settings`, method: 'PUT', body: queryArg.inboxSettings }),
        invalidatesTags: ['alerts'],
      }),
      runRuleTest: build.query<RunRuleTestApiResponse, RunRuleTestApiArg>({
        query: (queryArg) => ({ url: `/rules/test`, method: 'POST', body: queryArg.ruleTestRequest }),
        providesTags: ['trades'],
      }),
      getPlanUsage: build.query<GetPlanUsageApiResponse, GetPlanUsageApiArg>({
        query: () => ({ url: `/rules/usage` }),
        providesTags: ['plans', 'trades'],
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
      getPerformance: build.query<GetPerformanceApiResponse, GetPerformanceApiArg>({
        query: (queryArg) => ({
          url: `/performance`,
          params: {
            range: queryArg.range,
            from: queryArg['from'],
            to: queryArg.to,
            connectionId: queryArg.connectionId,
            isManual: queryArg.isManual,
            currency: queryArg.currency,
          },
        }),
        providesTags: ['performance'],
      }),
      getPlannerInstrument: build.query<GetPlannerInstrumentApiResponse, GetPlannerInstrumentApiArg>({
        query: (queryArg) => ({
          url: `/planner/instrument`,
          params: {
            symbol: queryArg['symbol'],
          },
        }),
        providesTags: ['account'],
      }),
      checkPlannedTrade: build.query<CheckPlannedTradeApiResponse, CheckPlannedTradeApiArg>({
        query: (queryArg) => ({ url: `/planner/check`, method: 'POST', body: queryArg.planCheckRequest }),
        providesTags: ['account', 'plans', 'trades'],
      }),
      getRuleCatalog: build.query<GetRuleCatalogApiResponse, GetRuleCatalogApiArg>({
        query: () => ({ url: `/rules/catalog` }),
        providesTags: ['ruleCatalog'],
      }),
      getRuleSentence: build.query<GetRuleSentenceApiResponse, GetRuleSentenceApiArg>({
        query: (queryArg) => ({ url: `/rules/sentence`, method: 'POST', body: queryArg.ruleSentenceRequest }),
        providesTags: ['plans'],
      }),
      listPlans: build.query<ListPlansApiResponse, ListPlansApiArg>({
        query: () => ({ url: `/plans` }),
        providesTags: ['plans'],
      }),
      createPlan: build.mutation<CreatePlanApiResponse, CreatePlanApiArg>({
        query: (queryArg) => ({ url: `/plans`, method: 'POST', body: queryArg.planCreate }),
        invalidatesTags: ['plans', 'performance', 'scan', 'trades'],
      }),
      getPlan: build.query<GetPlanApiResponse, GetPlanApiArg>({
        query: (queryArg) => ({ url: `/plans/${encodeURIComponent(String(queryArg.planId))}` }),
        providesTags: ['plans'],
      }),
      updatePlan: build.mutation<UpdatePlanApiResponse, UpdatePlanApiArg>({
        query: (queryArg) => ({
          url: `/plans/${encodeURIComponent(String(queryArg.planId))}`,
          method: 'PATCH',
          body: queryArg.planUpdate,
        }),
        invalidatesTags: ['plans', 'performance', 'scan', 'trades'],
      }),
      deletePlan: build.mutation<DeletePlanApiResponse, DeletePlanApiArg>({
        query: (queryArg) => ({
          url: `/plans/${encodeURIComponent(String(queryArg.planId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['plans', 'scan'],
      }),
      getReferrals: build.query<GetReferralsApiResponse, GetReferralsApiArg>({
        query: () => ({ url: `/referrals` }),
        providesTags: ['account'],
      }),
      listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['reports'],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: (queryArg) => ({ url: `/reports/${encodeURIComponent(String(queryArg.reportId))}` }),
        providesTags: ['reports'],
      }),
      deleteReport: build.mutation<DeleteReportApiResponse, DeleteReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/${encodeURIComponent(String(queryArg.reportId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['reports', 'account'],
      }),
      getReportImage: build.query<GetReportImageApiResponse, GetReportImageApiArg>({
        query: (queryArg) => ({ url: `/reports/${encodeURIComponent(String(queryArg.reportId))}/image` }),
        providesTags: ['reports'],
      }),
      retryReport: build.mutation<RetryReportApiResponse, RetryReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/${encodeURIComponent(String(queryArg.reportId))}/retry`,
          method: 'POST',
          body: queryArg.reportRetry,
        }),
        invalidatesTags: ['reports', 'account'],
      }),
      correctReport: build.mutation<CorrectReportApiResponse, CorrectReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/${encodeURIComponent(String(queryArg.reportId))}/correction`,
          method: 'POST',
          body: queryArg.reportCorrection,
        }),
        invalidatesTags: ['reports', 'account'],
      }),
      listReviews: build.query<ListReviewsApiResponse, ListReviewsApiArg>({
        query: () => ({ url: `/reviews` }),
        providesTags: ['reviews'],
      }),
      createReview: build.mutation<CreateReviewApiResponse, CreateReviewApiArg>({
        query: (queryArg) => ({ url: `/reviews`, method: 'POST', body: queryArg.performanceFilter }),
        invalidatesTags: ['reviews'],
      }),
      getReview: build.query<GetReviewApiResponse, GetReviewApiArg>({
        query: (queryArg) => ({ url: `/reviews/${encodeURIComponent(String(queryArg.reviewId))}` }),
        providesTags: ['reviews'],
      }),
      getScannerStatus: build.query<GetScannerStatusApiResponse, GetScannerStatusApiArg>({
        query: () => ({ url: `/scan` }),
        providesTags: ['scan', 'account'],
      }),
      runScan: build.mutation<RunScanApiResponse, RunScanApiArg>({
        query: () => ({ url: `/scan`, method: 'POST' }),
        invalidatesTags: ['scan'],
      }),
      saveScannerSetup: build.mutation<SaveScannerSetupApiResponse, SaveScannerSetupApiArg>({
        query: (queryArg) => ({ url: `/scan/setup`, method: 'PUT', body: queryArg.scannerSetup }),
        invalidatesTags: ['scan', 'plans', 'performance', 'trades'],
      }),
      listTrades: build.query<ListTradesApiResponse, ListTradesApiArg>({
        query: (queryArg) => ({
          url: `/trades`,
          params: {
            status: queryArg.status,
            symbol: queryArg['symbol'],
            side: queryArg.side,
            tag: queryArg.tag,
            isUntagged: queryArg.isUntagged,
            hasBrokenRule: queryArg.hasBrokenRule,
            brokenRuleKey: queryArg.brokenRuleKey,
            query: queryArg.query,
            connectionId: queryArg.connectionId,
            isManual: queryArg.isManual,
            setupPlanId: queryArg.setupPlanId,
            hasNoSetup: queryArg.hasNoSetup,
            from: queryArg['from'],
            to: queryArg.to,
            ids: queryArg.ids,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['trades'],
      }),
      createTrade: build.mutation<CreateTradeApiResponse, CreateTradeApiArg>({
        query: (queryArg) => ({ url: `/trades`, method: 'POST', body: queryArg.tradeCreation }),
        invalidatesTags: ['trades', 'performance', 'plans'],
      }),
      getInstrument: build.query<GetInstrumentApiResponse, GetInstrumentApiArg>({
        query: (queryArg) => ({
          url: `/trades/instrument`,
          params: {
            symbol: queryArg['symbol'],
            kind: queryArg.kind,
          },
        }),
        providesTags: ['trades'],
      }),
      getTrade: build.query<GetTradeApiResponse, GetTradeApiArg>({
        query: (queryArg) => ({ url: `/trades/${encodeURIComponent(String(queryArg.tradeId))}` }),
        providesTags: ['trades'],
      }),
      updateTrade: build.mutation<UpdateTradeApiResponse, UpdateTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.tradeId))}`,
          method: 'PATCH',
          body: queryArg.tradeUpdate,
        }),
        invalidatesTags: ['trades', 'performance', 'plans'],
      }),
      deleteTrade: build.mutation<DeleteTradeApiResponse, DeleteTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.tradeId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['trades', 'performance', 'plans', 'connections'],
      }),
      addFill: build.mutation<AddFillApiResponse, AddFillApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.tradeId))}/fills`,
          method: 'POST',
          body: queryArg.fillCreation,
        }),
        invalidatesTags: ['trades', 'performance', 'plans'],
      }),
      unlinkTrade: build.mutation<UnlinkTradeApiResponse, UnlinkTradeApiArg>({
        query: (queryArg) => ({
          url: `/trades/${encodeURIComponent(String(queryArg.tradeId))}/unlink`,
          method: 'POST',
        }),
        invalidatesTags: ['trades', 'performance'],
      }),
      getWatchlist: build.query<GetWatchlistApiResponse, GetWatchlistApiArg>({
        query: () => ({ url: `/watchlist` }),
        providesTags: ['watchlist'],
      }),
      watchAsset: build.mutation<WatchAssetApiResponse, WatchAssetApiArg>({
        query: (queryArg) => ({ url: `/watchlist`, method: 'POST', body: queryArg.watchlistAddition }),
        invalidatesTags: ['watchlist'],
      }),
      reorderWatchlist: build.mutation<ReorderWatchlistApiResponse, ReorderWatchlistApiArg>({
        query: (queryArg) => ({ url: `/watchlist`, method: 'PATCH', body: queryArg.watchlistOrder }),
        invalidatesTags: ['watchlist'],
      }),
      unwatchAsset: build.mutation<UnwatchAssetApiResponse, UnwatchAssetApiArg>({
        query: (queryArg) => ({
          url: `/watchlist/${encodeURIComponent(String(queryArg['symbol']))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['watchlist'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetAccountApiResponse = /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Successful Response */ Account;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type AcceptDisclaimerApiResponse = /** status 200 Successful Response */ Account;
export type AcceptDisclaimerApiArg = void;
export type MarkCreditGrantsSeenApiResponse = unknown;
export type MarkCreditGrantsSeenApiArg = {
  seenGrants: SeenGrants;
};
export type GetSettingOptionsApiResponse = /** status 200 Successful Response */ SettingOptions;
export type GetSettingOptionsApiArg = void;
export type GetAccountExportApiResponse = /** status 200 Successful Response */ unknown;
export type GetAccountExportApiArg = void;
export type GetAlertsApiResponse = /** status 200 Successful Response */ AlertOverview;
export type GetAlertsApiArg = void;
export type CreateAlertApiResponse = /** status 201 Successful Response */ AlertOverview;
export type CreateAlertApiArg = {
  alertCreate: AlertCreate;
};
export type UpdateAlertApiResponse = unknown;
export type UpdateAlertApiArg = {
  alertId: string;
  alertUpdate: AlertUpdate;
};
export type DeleteAlertApiResponse = unknown;
export type DeleteAlertApiArg = {
  alertId: string;
};
export type SignInWithAppleApiResponse = /** status 200 Successful Response */ SessionToken;
export type SignInWithAppleApiArg = {
  appleSignIn: AppleSignIn;
};
export type SignUpApiResponse = /** status 201 Successful Response */ SessionToken;
export type SignUpApiArg = {
  registration: Registration;
};
export type SignInApiResponse = /** status 200 Successful Response */ SessionToken;
export type SignInApiArg = {
  credentials: Credentials;
};
export type RequestVerificationApiResponse = unknown;
export type RequestVerificationApiArg = void;
export type VerifyEmailApiResponse = unknown;
export type VerifyEmailApiArg = {
  emailVerification: EmailVerification;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ResetPasswordApiResponse = /** status 200 Successful Response */ SessionToken;
export type ResetPasswordApiArg = {
  passwordReset: PasswordReset;
};
export type ChangePasswordApiResponse = /** status 200 Successful Response */ SessionToken;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type GetBillingCatalogApiResponse = /** status 200 Successful Response */ Catalog;
export type GetBillingCatalogApiArg = void;
export type GetEntitlementApiResponse = /** status 200 Successful Response */ Entitlement;
export type GetEntitlementApiArg = void;
export type SubmitReceiptApiResponse = /** status 200 Successful Response */ PurchaseResult;
export type SubmitReceiptApiArg = {
  receipt: Receipt;
};
export type ListConnectionsApiResponse = /** status 200 Successful Response */ PageConnectionSummary;
export type ListConnectionsApiArg = void;
export type ConnectVenueApiResponse = /** status 201 Successful Response */ ConnectionSummary;
export type ConnectVenueApiArg = {
  keySubmission: KeySubmission;
};
export type ListVenuesApiResponse = /** status 200 Successful Response */ VenueList;
export type ListVenuesApiArg = void;
export type GetConnectionApiResponse = /** status 200 Successful Response */ ConnectionSummary;
export type GetConnectionApiArg = {
  connectionId: string;
};
export type UpdateConnectionApiResponse = /** status 200 Successful Response */ ConnectionSummary;
export type UpdateConnectionApiArg = {
  connectionId: string;
  connectionUpdate: ConnectionUpdate;
};
export type RemoveConnectionApiResponse = unknown;
export type RemoveConnectionApiArg = {
  connectionId: string;
  keepTrades?: boolean;
};
export type SyncConnectionApiResponse = /** status 202 Successful Response */ ConnectionSummary;
export type SyncConnectionApiArg = {
  connectionId: string;
};
export type DismissHistoryGapsApiResponse = /** status 200 Successful Response */ ConnectionSummary;
export type DismissHistoryGapsApiArg = {
  connectionId: string;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type GetHomeApiResponse = /** status 200 Successful Response */ HomeSummary;
export type GetHomeApiArg = void;
export type ListHomeNewsApiResponse = /** status 200 Successful Response */ PageNewsItem;
export type ListHomeNewsApiArg = void;
export type ListImportsApiResponse = /** status 200 Successful Response */ PageImportSummary;
export type ListImportsApiArg = {
  connectionId: string;
};
export type GetImportApiResponse = /** status 200 Successful Response */ ImportDetail;
export type GetImportApiArg = {
  importId: string;
};
export type UndoImportApiResponse = unknown;
export type UndoImportApiArg = {
  importId: string;
};
export type AnswerImportApiResponse = /** status 200 Successful Response */ ImportDetail;
export type AnswerImportApiArg = {
  importId: string;
  importAnswersInput: ImportAnswers2;
};
export type CommitImportApiResponse = /** status 202 Successful Response */ ImportDetail;
export type CommitImportApiArg = {
  importId: string;
};
export type ExportTradesApiResponse = unknown;
export type ExportTradesApiArg = void;
export type ListInboxItemsApiResponse = /** status 200 Successful Response */ PageInboxItem;
export type ListInboxItemsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetInboxStatusApiResponse = /** status 200 Successful Response */ InboxStatus;
export type GetInboxStatusApiArg = void;
export type MarkInboxReadApiResponse = unknown;
export type MarkInboxReadApiArg = {
  inboxSelection: InboxSelection;
};
export type GetBriefingApiResponse = /** status 200 Successful Response */ Briefing;
export type GetBriefingApiArg = {
  itemId: string;
};
export type UpdateInboxSettingsApiResponse = unknown;
export type UpdateInboxSettingsApiArg = {
  inboxSettings: InboxSettings;
};
export type RunRuleTestApiResponse = /** status 200 Successful Response */ RuleTest;
export type RunRuleTestApiArg = {
  ruleTestRequest: RuleTestRequest;
};
export type GetPlanUsageApiResponse = /** status 200 Successful Response */ PlanUsage;
export type GetPlanUsageApiArg = void;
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
export type GetPerformanceApiResponse = /** status 200 Successful Response */ Performance;
export type GetPerformanceApiArg = {
  range?: PerformanceRange;
  from?: string | null;
  to?: string | null;
  connectionId?: string | null;
  isManual?: boolean;
  /** One of the reply's `currencies`. */
  currency?: string | null;
};
export type GetPlannerInstrumentApiResponse = /** status 200 Successful Response */ PlannerInstrument;
export type GetPlannerInstrumentApiArg = {
  symbol: string;
};
export type CheckPlannedTradeApiResponse = /** status 200 Successful Response */ PlanCheck;
export type CheckPlannedTradeApiArg = {
  planCheckRequest: PlanCheckRequest;
};
export type GetRuleCatalogApiResponse = /** status 200 Successful Response */ RuleCatalog;
export type GetRuleCatalogApiArg = void;
export type GetRuleSentenceApiResponse = /** status 200 Successful Response */ RuleSentence;
export type GetRuleSentenceApiArg = {
  ruleSentenceRequest: RuleSentenceRequest;
};
export type ListPlansApiResponse = /** status 200 Successful Response */ PageTradingPlan;
export type ListPlansApiArg = void;
export type CreatePlanApiResponse = /** status 201 Successful Response */ TradingPlan;
export type CreatePlanApiArg = {
  planCreate: PlanCreate;
};
export type GetPlanApiResponse = /** status 200 Successful Response */ TradingPlan;
export type GetPlanApiArg = {
  planId: string;
};
export type UpdatePlanApiResponse = /** status 200 Successful Response */ TradingPlan;
export type UpdatePlanApiArg = {
  planId: string;
  planUpdate: PlanUpdate;
};
export type DeletePlanApiResponse = unknown;
export type DeletePlanApiArg = {
  planId: string;
};
export type GetReferralsApiResponse = /** status 200 Successful Response */ ReferralSummary;
export type GetReferralsApiArg = void;
export type ListReportsApiResponse = /** status 200 Successful Response */ PageReportPreview;
export type ListReportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetReportApiResponse = /** status 200 Successful Response */ ReportDetail;
export type GetReportApiArg = {
  reportId: string;
};
export type DeleteReportApiResponse = unknown;
export type DeleteReportApiArg = {
  reportId: string;
};
export type GetReportImageApiResponse = /** status 200 Successful Response */ Blob;
export type GetReportImageApiArg = {
  reportId: string;
};
export type RetryReportApiResponse = /** status 200 Successful Response */ ReportDetail;
export type RetryReportApiArg = {
  reportId: string;
  reportRetry: ReportRetry | null;
};
export type CorrectReportApiResponse = /** status 200 Successful Response */ ReportDetail;
export type CorrectReportApiArg = {
  reportId: string;
  reportCorrection: ReportCorrection;
};
export type ListReviewsApiResponse = /** status 200 Successful Response */ PageReviewSummary;
export type ListReviewsApiArg = void;
export type CreateReviewApiResponse = /** status 201 Successful Response */ TradeReview;
export type CreateReviewApiArg = {
  performanceFilter: PerformanceFilter;
};
export type GetReviewApiResponse = /** status 200 Successful Response */ TradeReview;
export type GetReviewApiArg = {
  reviewId: string;
};
export type GetScannerStatusApiResponse = /** status 200 Successful Response */ ScannerStatus;
export type GetScannerStatusApiArg = void;
export type RunScanApiResponse = /** status 200 Successful Response */ ScanResult;
export type RunScanApiArg = void;
export type SaveScannerSetupApiResponse = unknown;
export type SaveScannerSetupApiArg = {
  scannerSetup: ScannerSetup;
};
export type ListTradesApiResponse = /** status 200 Successful Response */ JournalPage;
export type ListTradesApiArg = {
  status?: TradeStatus | null;
  symbol?: string | null;
  side?: Side | null;
  tag?: TradeTag | null;
  isUntagged?: boolean;
  hasBrokenRule?: boolean | null;
  brokenRuleKey?: string | null;
  query?: string | null;
  connectionId?: string | null;
  isManual?: boolean;
  setupPlanId?: string | null;
  hasNoSetup?: boolean;
  from?: string | null;
  to?: string | null;
  /** Up to 200 trade ids, separated by commas. */
  ids?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateTradeApiResponse = /** status 201 Successful Response */ TradeDetail;
export type CreateTradeApiArg = {
  tradeCreation: TradeCreation;
};
export type GetInstrumentApiResponse = /** status 200 Successful Response */ InstrumentDefaults;
export type GetInstrumentApiArg = {
  symbol: string;
  kind?: InstrumentKind | null;
};
export type GetTradeApiResponse = /** status 200 Successful Response */ TradeDetail;
export type GetTradeApiArg = {
  tradeId: string;
};
export type UpdateTradeApiResponse = /** status 200 Successful Response */ TradeDetail;
export type UpdateTradeApiArg = {
  tradeId: string;
  tradeUpdate: TradeUpdate;
};
export type DeleteTradeApiResponse = unknown;
export type DeleteTradeApiArg = {
  tradeId: string;
};
export type AddFillApiResponse = /** status 200 Successful Response */ TradeDetail;
export type AddFillApiArg = {
  tradeId: string;
  fillCreation: FillCreation;
};
export type UnlinkTradeApiResponse = /** status 200 Successful Response */ TradeDetail;
export type UnlinkTradeApiArg = {
  tradeId: string;
};
export type GetWatchlistApiResponse = /** status 200 Successful Response */ Watchlist;
export type GetWatchlistApiArg = void;
export type WatchAssetApiResponse = /** status 200 Successful Response */ Watchlist;
export type WatchAssetApiArg = {
  watchlistAddition: WatchlistAddition;
};
export type ReorderWatchlistApiResponse = /** status 200 Successful Response */ Watchlist;
export type ReorderWatchlistApiArg = {
  watchlistOrder: WatchlistOrder;
};
export type UnwatchAssetApiResponse = /** status 200 Successful Response */ Watchlist;
export type UnwatchAssetApiArg = {
  symbol: string;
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
export type CreditKind = 'weekly' | 'monthly' | 'pack' | 'referral';
export type CreditGrant = {
  id: string;
  kind: CreditKind;
  amount: number;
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
  unseenCreditGrants: CreditGrant[];
  hasPassword: boolean;
  inviteCode: string;
  timezone: string;
  baseCurrency: string;
  accountSize: string | null;
};
export type ErrorResponse = {
  code:
    | 'appleEmailMissing'
    | 'appleSignInRefused'
    | 'appleSignInUnavailable'
    | 'assetNotFound'
    | 'billingUnavailable'
    | 'bodyTooLarge'
    | 'connectionLimit'
    | 'connectionPaused'
    | 'emailTaken'
    | 'emptyReportRequest'
    | 'fileRejected'
    | 'flexQueryInvalid'
    | 'imageTooLarge'
    | 'importStateConflict'
    | 'internalError'
    | 'invalidCode'
    | 'invalidCredentials'
    | 'invalidInviteCode'
    | 'invalidReceipt'
    | 'invalidRequest'
    | 'keyCannotRead'
    | 'keyExpired'
    | 'keyInvalid'
    | 'keyIpRestricted'
    | 'keyNotReadOnly'
    | 'keyRejected'
    | 'keyRightsUnknown'
    | 'noCredits'
    | 'noKey'
    | 'noMarketData'
    | 'notFound'
    | 'proRequired'
    | 'purchaseOfAnotherAccount'
    | 'rateLimited'
    | 'reportStateConflict'
    | 'scanLimitReached'
    | 'scannerNotSetUp'
    | 'selfInvite'
    | 'serviceUnavailable'
    | 'tooFewTrades'
    | 'tooManyAlerts'
    | 'tooManyPlans'
    | 'tradeNotEditable'
    | 'unauthorized'
    | 'unreadableImage'
    | 'unverifiedAccountExists'
    | 'venueRateLimited'
    | 'venueUnavailable'
    | 'watchlistFull'
    | 'wrongPassword';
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
export type SeenGrants = {
  ids: string[];
};
export type SettingOptions = {
  timezones: string[];
  currencies: string[];
};
export type AlertType = 'price' | 'earnings' | 'rule' | 'briefing' | 'weeklyReview';
export type AssetClass = 'stock' | 'crypto' | 'etf' | 'index' | 'commodity' | 'forex';
export type AssetSummary = {
  symbol: string;
  displaySymbol: string;
  name: string;
  assetClass: AssetClass;
  currency: string;
  pricePrecision: number;
};
export type PriceDirection = 'above' | 'below';
export type AlertSummary = {
  id: string;
  type: AlertType;
  asset: AssetSummary | null;
  threshold: number | null;
  direction: PriceDirection | null;
  localTime: string | null;
  active: boolean;
  /** The price was already beyond `threshold` when armed. */
  isAwaitingReturn: boolean;
  lastFiredAt: string | null;
  nextEarningsDate: string | null;
};
export type Reminder = {
  time: string;
  title: string;
  body: string;
};
export type AlertOverview = {
  items: AlertSummary[];
  isEmailEnabled: boolean;
  reminders: Reminder[];
};
export type AlertCreate = {
  type: 'price' | 'earnings';
  symbol: string;
  threshold?: number | null;
  direction?: PriceDirection | null;
};
export type AlertUpdate = {
  active?: boolean | null;
  localTime?: string | null;
};
export type SessionToken = {
  token: string;
};
export type AppleSignIn = {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
  timezone?: string;
  inviteCode?: string | null;
};
export type Registration = {
  email: string;
  password: string;
  timezone: string;
  inviteCode?: string | null;
};
export type Credentials = {
  email: string;
  password: string;
};
export type EmailVerification = {
  code: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type PasswordReset = {
  email: string;
  code: string;
  newPassword: string;
};
export type PasswordChange = {
  currentPassword: string;
  newPassword: string;
};
export type ProductKind = 'subscription' | 'pack';
export type Product = {
  id: string;
  kind: ProductKind;
  /** The credits that each payment adds. */
  reportCount: number;
};
export type Catalog = {
  products: Product[];
  proLimits: TierLimits;
};
export type Store = 'appStore' | 'googlePlay';
export type PurchaseStatus =
  | 'unverified'
  | 'pending'
  | 'completed'
  | 'active'
  | 'grace'
  | 'onHold'
  | 'paused'
  | 'expired'
  | 'revoked'
  | 'replaced';
export type Subscription = {
  store: Store;
  status: PurchaseStatus;
  expiresAt: string | null;
  willRenew: boolean;
};
export type Entitlement = {
  tier: Tier;
  /** The running subscription, or else the latest. */
  subscription: Subscription | null;
};
export type PurchaseOutcome = 'verified' | 'revoked' | 'pending' | 'deferred';
export type PurchaseResult = {
  outcome: PurchaseOutcome;
  tier: Tier;
};
export type Receipt = {
  store: Store;
  productId: string;
  /** The App Store's signed transaction, or a Play token. */
  receipt: string;
};
export type Venue =
  | 'binance'
  | 'bybit'
  | 'okx'
  | 'kraken'
  | 'coinbase'
  | 'ibkr'
  | 'ctrader'
  | 'degiro'
  | 'etoro'
  | 'fidelity'
  | 'kucoin'
  | 'metatrader'
  | 'ninjatrader'
  | 'robinhood'
  | 'schwab'
  | 'tastytrade'
  | 'thinkorswim'
  | 'trading212'
  | 'tradingview'
  | 'tradovate'
  | 'webull'
  | 'other';
export type ConnectionKind = 'api' | 'file';
export type ConnectionStatus = 'ok' | 'syncing' | 'error' | 'revoked';
export type BrokerProblem =
  | 'keyInvalid'
  | 'keyExpired'
  | 'keyNotReadOnly'
  | 'keyRejected'
  | 'keyIpRestricted'
  | 'keyCannotRead'
  | 'keyRightsUnknown'
  | 'flexQueryInvalid'
  | 'venueRateLimited'
  | 'venueUnavailable';
export type HistoryGap = {
  startAt: string;
  endAt: string;
};
export type SyncWarning = 'futuresUnavailable' | 'historyWithheld' | 'rowsUnreadable';
export type ConnectionSummary = {
  id: string;
  venue: Venue;
  name: string;
  kind: ConnectionKind;
  status: ConnectionStatus;
  isPaused: boolean;
  hasKey: boolean;
  keyExpiresAt: string | null;
  problem: BrokerProblem | null;
  /** From 0 to 1, while the status is syncing. */
  syncProgress: number;
  lastSyncAt: string | null;
  nextSyncAt: string | null;
  historyStartAt: string | null;
  historyGaps: HistoryGap[];
  warnings: SyncWarning[];
  extraSymbols: string[];
  /** Symbols with rows that could not be read. */
  unreadSymbols: string[];
  tradeCount: number;
  /** Closing fills whose opening fill is missing. */
  orphanCloseCount: number;
};
export type PageConnectionSummary = {
  items: ConnectionSummary[];
  nextCursor: string | null;
};
export type KeySubmission = {
  venue: Venue;
  apiKey?: string;
  apiSecret?: string;
  passphrase?: string;
  region?: string;
  queryId?: string;
  confirmationQueryId?: string;
  timezone?: string;
};
export type FieldOption = {
  value: string;
  label: string;
};
export type KeyField = {
  name: 'apiKey' | 'apiSecret' | 'passphrase' | 'region' | 'queryId' | 'confirmationQueryId' | 'timezone';
  label: string;
  inputType: 'text' | 'secret' | 'multiline' | 'digits' | 'choice';
  isRequired: boolean;
  hint: string | null;
  options: FieldOption[];
};
export type VenueGuide = {
  id: Venue;
  name: string;
  markets: string;
  /** How far back the venue keeps fills. Null means all of them. */
  historyDays: number | null;
  historyNote: string;
  keyPageUrl: string;
  steps: string[];
  fields: KeyField[];
  /** Whether some symbols are read only when named. */
  needsSymbols: boolean;
};
export type VenueList = {
  items: VenueGuide[];
  fileBrokerNames: string[];
  serverAddresses: string[];
};
export type ConnectionUpdate = {
  extraSymbols: string[];
};
export type Checklist = {
  hasReport: boolean;
  hasPlan: boolean;
  hasTrade: boolean;
};
export type HomeSummary = {
  isNewYorkOpen: boolean;
  /** Null once it is complete, or 30 days after sign-up. */
  checklist: Checklist | null;
};
export type NewsItem = {
  id: string;
  symbol: string | null;
  displaySymbol: string | null;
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
export type ImportStatus = 'preview' | 'pending' | 'done' | 'failed';
export type ImportSummary = {
  id: string;
  fileName: string;
  status: ImportStatus;
  addedTradeCount: number;
  createdAt: string;
};
export type PageImportSummary = {
  items: ImportSummary[];
  nextCursor: string | null;
};
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';
export type DateReading = {
  order: DateOrder;
  date: string;
};
export type DateOrderQuestion = {
  kind: 'dateOrder';
  example: string;
  readings: DateReading[];
};
export type DecimalMarkQuestion = {
  kind: 'decimalMark';
  example: string;
};
export type MultipliersQuestion = {
  kind: 'multipliers';
  contracts: string[];
};
export type ColumnsQuestion = {
  kind: 'columns';
};
export type FileColumn = {
  name: string;
  example: string;
};
export type ColumnRole =
  | 'symbol'
  | 'side'
  | 'quantity'
  | 'price'
  | 'date'
  | 'time'
  | 'exitPrice'
  | 'exitDate'
  | 'exitTime'
  | 'commission'
  | 'fees'
  | 'swap'
  | 'pnl'
  | 'stop'
  | 'target'
  | 'currency'
  | 'multiplier'
  | 'account'
  | 'id';
export type MappedColumn = {
  role: ColumnRole;
  index: number;
};
export type FileMapping = {
  fileColumns: FileColumn[];
  columns: MappedColumn[];
};
export type InvalidImportRow = {
  line: number;
  message: string;
  excerpt: string;
};
export type SkipReason =
  | 'dividend'
  | 'interest'
  | 'transfer'
  | 'accountFee'
  | 'corporateAction'
  | 'currencyConversion'
  | 'notFilled'
  | 'cancelled'
  | 'repeatsFill'
  | 'duplicateId'
  | 'other';
export type SkippedRowGroup = {
  reason: SkipReason;
  rowCount: number;
  lines: number[];
};
export type InstrumentKind = 'equity' | 'option' | 'future' | 'forex' | 'cfd' | 'cryptoSpot' | 'perpetual';
export type Side = 'long' | 'short';
export type PreviewTrade = {
  symbol: string;
  kind: InstrumentKind;
  side: Side;
  currency: string;
  openQty: string;
  fees: string;
  pnl: string | null;
  fillCount: number;
  listedAt: string;
};
export type FirstFill = {
  key: string;
  symbol: string;
  isBuy: boolean;
  qty: string;
  executedAt: string;
};
export type BrokerTotal = {
  currency: string;
  tradeCount: number;
  computedPnl: string;
  statedPnl: string;
  isBeforeFees: boolean;
};
export type ImportStage = 'queued' | 'reading' | 'saving';
export type DecimalMark = 'point' | 'comma';
export type ImportAnswers = {
  timezone: string;
  currency: string;
  dateOrder: DateOrder | null;
  decimalMark: DecimalMark | null;
  multipliers: {
    [key: string]: string;
  };
  columns: MappedColumn[] | null;
  closingFillKeys: string[];
};
export type ImportDetail = {
  question: DateOrderQuestion | DecimalMarkQuestion | MultipliersQuestion | ColumnsQuestion | null;
  formatName: string;
  mapping: FileMapping | null;
  rowCount: number;
  startAt: string | null;
  endAt: string | null;
  hasTimeOfDay: boolean;
  usesTimezone: boolean;
  usesCurrency: boolean;
  assumedDateOrder: DateOrder | null;
  newTradeCount: number;
  updatedTradeCount: number;
  existingTradeCount: number;
  replacedManualCount: number;
  hasNewActivity: boolean;
  invalidRowCount: number;
  invalidRows: InvalidImportRow[];
  skippedRows: SkippedRowGroup[];
  newTrades: PreviewTrade[];
  firstFills: FirstFill[];
  brokerTotals: BrokerTotal[];
  unpricedFees: {
    [key: string]: string;
  };
  id: string;
  fileName: string;
  status: ImportStatus;
  addedTradeCount: number;
  createdAt: string;
  stage: ImportStage | null;
  connectionName: string;
  answers: ImportAnswers;
};
export type ImportAnswers2 = {
  timezone: string;
  currency: string;
  dateOrder?: DateOrder | null;
  decimalMark?: DecimalMark | null;
  multipliers?: {
    [key: string]: string;
  };
  columns?: MappedColumn[] | null;
  closingFillKeys?: string[];
};
export type InboxItem = {
  id: string;
  type: AlertType;
  title: string;
  body: string;
  symbol: string | null;
  tradeId: string | null;
  reviewId: string | null;
  createdAt: string;
  readAt: string | null;
};
export type PageInboxItem = {
  items: InboxItem[];
  nextCursor: string | null;
};
export type InboxStatus = {
  unreadCount: number;
};
export type InboxSelection = {
  /** Null selects every item. */
  itemId?: string | null;
};
export type ReviewFigures = {
  firstDay: string;
  lastDay: string;
  currency: string;
  tradeCount: number;
  netPnl: string;
  score: number | null;
};
export type Measure = 'money' | 'number' | 'minutes' | 'days' | 'clockTime' | 'weekday';
export type LimitUsage = {
  key: string;
  title: string;
  measure: Measure;
  used: number;
  limit: number;
  /** `used` divided by `limit`; it can exceed 1. */
  fraction: number;
  /** Such as "$120 of $750". */
  detail: string;
  /** None for a limit that does not reset. */
  periodStart: string | null;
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
export type BriefingQuote = {
  asset: AssetSummary;
  quote: Quote;
};
export type BriefingEarnings = {
  asset: AssetSummary;
  day: string;
};
export type Briefing = {
  day: string;
  createdAt: string;
  summary: string;
  /** Null without a closed trade. */
  yesterday: ReviewFigures | null;
  limits: LimitUsage[];
  /** Watched assets, largest move first. */
  quotes: BriefingQuote[];
  earnings: BriefingEarnings[];
  headlines: NewsItem[];
};
export type InboxSettings = {
  isEmailEnabled: boolean;
};
export type RuleTestGroup = {
  count: number;
  pnl: string;
  winRate: number | null;
};
export type Reason =
  | 'noAccountSize'
  | 'noExchangeRate'
  | 'noTimeOfDay'
  | 'noEntryDate'
  | 'noStop'
  | 'noInitialStop'
  | 'noTarget'
  | 'notReported'
  | 'noBars'
  | 'noVolume'
  | 'noSession'
  | 'noEarningsDate'
  | 'notClosed'
  | 'limitReachedAtEntry'
  | 'stopExceedsLimit'
  | 'noPrecedingLoss'
  | 'outsideSession'
  | 'nearSessionOpen'
  | 'nearSessionClose'
  | 'heldAcrossEarnings';
export type RuleTest = {
  /** The closed trades that the rule applies to. */
  tradeCount: number;
  followed: RuleTestGroup;
  broken: RuleTestGroup;
  open: RuleTestGroup;
  /** The most frequent one. */
  openReason: Reason | null;
  openDetail: string | null;
  currency: string;
  /** Trades left out of `pnl` for lack of an exchange rate. */
  unconvertedCount: number;
  /** Older trades that the user's tier leaves out. */
  hiddenTradeCount: number;
};
export type Timeframe = '5m' | '15m' | '1h' | '1d';
export type IndicatorKey =
  | 'sma'
  | 'ema'
  | 'vwap'
  | 'macd'
  | 'adx'
  | 'supertrend'
  | 'parabolicSar'
  | 'ichimoku'
  | 'rsi'
  | 'stochastic'
  | 'stochasticRsi'
  | 'cci'
  | 'rateOfChange'
  | 'atrPercent'
  | 'bollingerBands'
  | 'keltnerChannels'
  | 'donchianChannels'
  | 'relativeVolume'
  | 'mfi';
export type IndicatorOperand = {
  kind?: 'indicator';
  indicator: IndicatorKey;
  line?: string;
  params?: {
    [key: string]: number;
  };
};
export type PriceOperand = {
  kind?: 'price';
};
export type Comparison = 'above' | 'below' | 'crossesAbove' | 'crossesBelow';
export type NumberOperand = {
  kind?: 'number';
  value: number;
};
export type Condition = {
  timeframe: Timeframe;
  left:
    | ({
        kind: 'indicator';
      } & IndicatorOperand)
    | ({
        kind: 'price';
      } & PriceOperand);
  comparison: Comparison;
  right:
    | ({
        kind: 'indicator';
      } & IndicatorOperand)
    | ({
        kind: 'number';
      } & NumberOperand)
    | ({
        kind: 'price';
      } & PriceOperand);
  withinBars?: number;
};
export type ConditionDraft = {
  key: 'entryCondition';
  enabled?: boolean;
  params: Condition;
};
export type OptionalRuleDraft = {
  key: string;
  enabled?: boolean;
  params?: {
    [key: string]: number | string | number[];
  };
};
export type RuleTestRequest = {
  rule: ConditionDraft | OptionalRuleDraft;
  /** Limits an entry condition to trades of one side. */
  direction?: Side | null;
};
export type PlanUsage = {
  planId: string | null;
  limits: LimitUsage[];
  /** Whether a percent limit is left out for lack of it. */
  needsAccountSize: boolean;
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
export type ScoreBreakdown = {
  score: number;
  tradeCount: number;
  followedRuleCount: number;
  evaluatedRuleCount: number;
  baseScore: number;
  penalizedTagCount: number;
  tagPenalty: number;
  compliantTradeCount: number;
};
export type WeekScore = {
  monday: string;
  score: number;
};
export type EquityPoint = {
  time: string;
  netPnl: string;
  compliantPnl: string;
};
export type CalendarDay = {
  day: string;
  tradeCount: number;
  netPnl: string;
};
export type PerformanceGroup = {
  /** Empty for the trades that have no value, and for the remaining symbols. */
  key: string;
  label: string;
  tradeCount: number;
  winCount: number;
  netPnl: string;
};
export type Performance = {
  isSample: boolean;
  firstDay: string;
  lastDay: string;
  currency: string;
  /** More than one only where trades lack an exchange rate. */
  currencies: string[];
  score: number | null;
  scoreBreakdown: ScoreBreakdown | null;
  /** Empty for a range within one week. */
  weeklyScores: WeekScore[];
  tradeCount: number;
  /** Closed trades outside the range, if it has none. */
  outsideTradeCount: number;
  winCount: number;
  lossCount: number;
  netPnl: string;
  /** Of the trades that broke no rule. */
  compliantPnl: string;
  /** Partial exits of open trades; not in `netPnl`. */
  openRealizedPnl: string;
  winRate: number | null;
  /** Null without a loss; with a win it is then infinite. */
  profitFactor: number | null;
  maxDrawdown: string;
  expectancy: string | null;
  averageWin: string | null;
  averageLoss: string | null;
  averageR: number | null;
  curve: EquityPoint[];
  calendar: CalendarDay[];
  bySetup: PerformanceGroup[];
  byTag: PerformanceGroup[];
  bySymbol: PerformanceGroup[];
  byWeekday: PerformanceGroup[];
  byHour: PerformanceGroup[];
  byBrokenRule: PerformanceGroup[];
};
export type PerformanceRange = 'today' | 'week' | 'month' | 'year' | 'all';
export type ChartStart = {
  timeframe: Timeframe;
  price: number;
  atr: number;
};
export type PlannerInstrument = {
  symbol: string;
  /** Null for a symbol outside the asset list: it has no chart. */
  asset: AssetDetail | null;
  /** Null without enough bars. */
  chartStart: ChartStart | null;
  multiplier: string;
  /** Of fees. */
  currency: string;
  /** The base currency, or `currency` if no rate is stored. */
  figureCurrency: string;
  /** Units of `figureCurrency` per unit of `currency`. */
  figureRate: string;
  sizeUnit: string;
};
export type Topic = 'entry' | 'risk' | 'stopTarget' | 'discipline' | 'hours';
export type RuleState = 'followed' | 'broken' | 'open';
export type RuleResult = {
  ruleId: string;
  key: string;
  topic: Topic;
  state: RuleState;
  /** The rule, in the user's words. */
  sentence: string;
  /** The evidence, or why the rule is open, in the user's words. */
  detail: string;
  measure: Measure;
  measured: number | null;
  limit: number | null;
  reason: Reason | null;
};
export type PlanCheck = {
  qty: string;
  /** The largest size within the risk rule; 0 if none is, null if its limit is unknown. */
  riskRuleQty: string | null;
  rewardRisk: number;
  totalRisk: string;
  possibleProfit: string;
  currency: string;
  ruleResults: RuleResult[];
};
export type PlanCheckRequest = {
  symbol: string;
  side: Side;
  entry: string;
  stop: string;
  target: string;
  /** Defaults to `riskRuleQty`, or else to 1. */
  qty?: string | null;
  fees?: string;
  /** Without it, the default plan's rules apply. */
  setupPlanId?: string | null;
};
export type ControlKind = 'number' | 'integer' | 'limit' | 'choice' | 'time' | 'timezone' | 'weekdays';
export type CatalogOption = {
  value: string;
  label: string;
};
export type CatalogParameter = {
  key: string;
  label: string;
  kind: ControlKind;
  default: number | string | number[];
  minimum: number | null;
  maximum: number | null;
  step: number | null;
  suffix: string;
  options: CatalogOption[];
  /** The parameter that this one must not be below. */
  atLeastKey: string | null;
  /** The parameter that this one must not equal. */
  differentKey: string | null;
};
export type CatalogRule = {
  key: string;
  topic: Topic;
  title: string;
  parameters: CatalogParameter[];
};
export type IndicatorScale =
  | 'price'
  | 'priceDifference'
  | 'oscillator'
  | 'trendStrength'
  | 'deviation'
  | 'changePercent'
  | 'rangePercent'
  | 'volumeRatio';
export type CatalogIndicatorLine = {
  key: string;
  label: string;
};
export type CatalogIndicatorParameter = {
  key: string;
  label: string;
  default: number;
  minimum: number;
  maximum: number;
  isInteger: boolean;
  lessThanKey: string | null;
};
export type CatalogIndicator = {
  key: IndicatorKey;
  label: string;
  description: string;
  scale: IndicatorScale;
  minimumValue: number;
  maximumValue: number;
  needsVolume: boolean;
  lines: CatalogIndicatorLine[];
  parameters: CatalogIndicatorParameter[];
};
export type TemplateKey = 'trendFollowing' | 'breakout' | 'trendReversal';
export type IndicatorOperand2 = {
  kind: 'indicator';
  indicator: IndicatorKey;
  line: string;
  params: {
    [key: string]: number;
  };
};
export type PriceOperand2 = {
  kind: 'price';
};
export type NumberOperand2 = {
  kind: 'number';
  value: number;
};
export type Condition2 = {
  timeframe: Timeframe;
  left:
    | ({
        kind: 'indicator';
      } & IndicatorOperand2)
    | ({
        kind: 'price';
      } & PriceOperand2);
  comparison: Comparison;
  right:
    | ({
        kind: 'indicator';
      } & IndicatorOperand2)
    | ({
        kind: 'number';
      } & NumberOperand2)
    | ({
        kind: 'price';
      } & PriceOperand2);
  withinBars: number;
};
export type ConditionRule = {
  id: string;
  topic: 'entry';
  key: 'entryCondition';
  enabled: boolean;
  params: Condition2;
  sentence: string;
};
export type OptionalRule = {
  id: string;
  topic: 'risk' | 'stopTarget' | 'discipline' | 'hours';
  key: string;
  enabled: boolean;
  params: {
    [key: string]: number | string | number[];
  };
  title: string;
  sentence: string;
};
export type CatalogTemplate = {
  template: TemplateKey;
  direction: Side;
  name: string;
  description: string;
  rules: (ConditionRule | OptionalRule)[];
};
export type RuleCatalog = {
  rules: CatalogRule[];
  indicators: CatalogIndicator[];
  templates: CatalogTemplate[];
  maxConditionCount: number;
  maxPercent: number;
  maxWithinBars: number;
  maxNameLength: number;
};
export type RuleSentence = {
  sentence: string;
};
export type RuleSentenceRequest = {
  rule: ConditionDraft | OptionalRuleDraft;
};
export type TradingPlan = {
  id: string;
  name: string;
  template: TemplateKey;
  direction: Side;
  isScannerPlan: boolean;
  isDefault: boolean;
  version: number;
  updatedAt: string;
  /** The entry conditions, then all 24 optional rules. */
  rules: (ConditionRule | OptionalRule)[];
};
export type PageTradingPlan = {
  items: TradingPlan[];
  nextCursor: string | null;
};
export type PlanCreate = {
  name: string;
  template: TemplateKey;
  direction: Side;
  isScannerPlan?: boolean;
  /** Defaults to the template's. An optional rule that is not listed is off. */
  rules?: (ConditionDraft | OptionalRuleDraft)[] | null;
};
export type PlanUpdate = {
  name?: string | null;
  isScannerPlan?: boolean | null;
  isDefault?: true | null;
  rules?: (ConditionDraft | OptionalRuleDraft)[] | null;
};
export type ReferralSummary = {
  inviteCode: string;
  inviteUrl: string;
  creditsPerReferral: number;
  pendingCount: number;
  rewardedCount: number;
};
export type ReportStatus = 'pending' | 'done' | 'failed';
export type ReportStage = 'queued' | 'readingImage' | 'measuring' | 'writing';
export type ReportFailure =
  'unknownAsset' | 'noMarketData' | 'notAChart' | 'unrecognizedChart' | 'analysisError';
export type ReportQuote = {
  price: number;
  changePct: number | null;
  asOf: string;
  day: string;
  isStale: boolean;
  isSimulated: boolean;
};
export type TrendDirection = 'up' | 'down' | 'sideways';
export type ReportTrend = {
  tf: Timeframe;
  /** Null if the timeframe lacks data; `reason` says why. */
  dir: TrendDirection | null;
  reason: string;
};
export type PictureSummary = {
  timeframe: string | null;
  dir: TrendDirection | null;
  low: number | null;
  high: number | null;
  last: number | null;
  levels: number[];
  pricePrecision: number;
};
export type ReportPreview = {
  id: string;
  createdAt: string;
  question: string;
  requestedSymbol: string;
  hasImage: boolean;
  status: ReportStatus;
  /** Meaningful while `status` is pending. */
  stage: ReportStage;
  symbol: string | null;
  failure: ReportFailure | null;
  suggestions: AssetSummary[];
  isCharged: boolean;
  /** The asset was read from the image and can be changed once. */
  isCorrectable: boolean;
  answer: string | null;
  asset: AssetSummary | null;
  quote: ReportQuote | null;
  trends: ReportTrend[];
  /** Of `levels` and `sparkline`. */
  timeframe: Timeframe | null;
  levels: PriceLevel[];
  sparkline: number[];
  /** ATR 14 in percent of the close. */
  volatilityPct: number | null;
  volatilityTimeframe: Timeframe | null;
  news: NewsItem[];
  earningsDate: string | null;
  picture: PictureSummary | null;
};
export type PageReportPreview = {
  items: ReportPreview[];
  nextCursor: string | null;
};
export type ReportChart = {
  timeframe: Timeframe;
  candles: Candle[];
  levels: PriceLevel[];
};
export type ReportDetail = {
  id: string;
  createdAt: string;
  question: string;
  requestedSymbol: string;
  hasImage: boolean;
  status: ReportStatus;
  /** Meaningful while `status` is pending. */
  stage: ReportStage;
  symbol: string | null;
  failure: ReportFailure | null;
  suggestions: AssetSummary[];
  isCharged: boolean;
  /** The asset was read from the image and can be changed once. */
  isCorrectable: boolean;
  answer: string | null;
  asset: AssetSummary | null;
  quote: ReportQuote | null;
  trends: ReportTrend[];
  /** Of `levels` and `sparkline`. */
  timeframe: Timeframe | null;
  levels: PriceLevel[];
  sparkline: number[];
  /** ATR 14 in percent of the close. */
  volatilityPct: number | null;
  volatilityTimeframe: Timeframe | null;
  news: NewsItem[];
  earningsDate: string | null;
  picture: PictureSummary | null;
  charts: ReportChart[];
};
export type ReportRetry = {
  /** Replaces the ticker field. */
  symbol?: string | null;
  /** Report on the image alone. */
  isPictureOnly?: boolean;
};
export type ReportCorrection = {
  symbol: string;
};
export type ReviewSummary = {
  firstDay: string;
  lastDay: string;
  currency: string;
  tradeCount: number;
  netPnl: string;
  score: number | null;
  id: string;
  createdAt: string;
};
export type PageReviewSummary = {
  items: ReviewSummary[];
  nextCursor: string | null;
};
export type ReviewFinding = {
  key: string;
  title: string;
  evidence: string;
  /** Null for a strength, and for a fact that is no pattern. */
  cost: string | null;
  tradeCount: number;
  /** The 100 trades with the largest gain or loss. */
  tradeIds: string[];
};
export type TradeReview = {
  firstDay: string;
  lastDay: string;
  currency: string;
  tradeCount: number;
  netPnl: string;
  score: number | null;
  id: string;
  createdAt: string;
  focusPoints: ReviewFinding[];
  strengths: ReviewFinding[];
  byBrokenRule: PerformanceGroup[];
  byTag: PerformanceGroup[];
};
export type PerformanceFilter = {
  range?: PerformanceRange;
  from?: string | null;
  to?: string | null;
  connectionId?: string | null;
  isManual?: boolean;
  /** One of the reply's `currencies`. */
  currency?: string | null;
};
export type ScanCondition = {
  sentence: string;
  measuredLabel: string;
  /** Null where the limit is a number. */
  limitLabel: string | null;
  isPrice: boolean;
};
export type FunnelStep = {
  sentence: string;
  /** The assets that meet this step and every earlier one. */
  assetCount: number;
};
export type ScannedPlan = {
  id: string;
  name: string;
  version: number;
  direction: Side;
  conditions: ScanCondition[];
  funnel: FunnelStep[];
  matchCount: number;
};
export type ScanMatch = {
  asset: AssetSummary;
  symbol: string;
  direction: Side;
  planId: string;
  /** The last close on the scan's `timeframe`. */
  price: number;
  priceTime: string;
  sparkline: number[];
  /** One for each of the plan's `conditions`. */
  measuredValues: number[];
  limitValues: number[];
};
export type DataGap = 'missingBars' | 'staleBars' | 'shortHistory' | 'flatPrices' | 'noVolume';
export type SkippedAssets = {
  reason: DataGap;
  symbols: string[];
};
export type ScanResult = {
  scannedAt: string;
  title: string;
  /** The shortest timeframe of any condition. */
  timeframe: Timeframe;
  lastBarClosedAt: string | null;
  isSimulated: boolean;
  plans: ScannedPlan[];
  /** Both directions together. Null unless the two plans mirror each other. */
  combinedFunnel: FunnelStep[] | null;
  /** The rules about the account or the hour. */
  accountRules: RuleResult[];
  /** The most recently matched first, up to the tier's cap. */
  matches: ScanMatch[];
  matchCount: number;
  checkedAssetCount: number;
  skippedAssetCount: number;
  skipped: SkippedAssets[];
  /** Null while a scan is allowed. */
  nextScanAt: string | null;
};
export type ScannerStatus = {
  isSetUp: boolean;
  /** Null while a scan is allowed. */
  nextScanAt: string | null;
  lastScan: ScanResult | null;
  /** Whether the scanner's rules changed after `lastScan`. */
  hasPlanChanged: boolean;
};
export type ScannerSetup = {
  template: TemplateKey;
  /** The direction that `rules` are written for. */
  direction?: Side;
  /** Defaults to the template's. */
  rules?: (ConditionDraft | OptionalRuleDraft)[] | null;
};
export type TradeStatus = 'planned' | 'open' | 'closed';
export type TradeTag = 'asPlanned' | 'spontaneous' | 'fomo' | 'revenge';
export type JournalTrade = {
  id: string;
  connectionId: string | null;
  externalId: string | null;
  status: TradeStatus;
  symbol: string;
  /** The catalog's symbol, if the asset is in the catalog. */
  assetSymbol: string | null;
  kind: InstrumentKind;
  side: Side;
  qty: string;
  openQty: string;
  isQtyInLots: boolean;
  entry: string;
  exit: string | null;
  multiplier: string;
  currency: string;
  priceCurrency: string | null;
  /** Includes funding and swap. */
  fees: string;
  /** Net of fees, in `currency`. Null until the close. */
  pnl: string | null;
  realizedPnl: string;
  basePnl: string | null;
  stop: string | null;
  initialStop: string | null;
  target: string | null;
  initialRisk: string | null;
  rMultiple: string | null;
  openedAt: string;
  closedAt: string | null;
  hasTimeOfDay: boolean;
  hasOpenTime: boolean;
  setupPlanId: string | null;
  plannedAt: string | null;
  tag: TradeTag | null;
  note: string | null;
  displaySymbol: string;
  pricePrecision: number | null;
  /** The user's date of the close or, until then, of the entry. */
  day: string;
  followedRuleCount: number;
  brokenRuleCount: number;
  ruleResults: RuleResult[];
};
export type CurrencyAmount = {
  currency: string;
  amount: string;
};
export type JournalDay = {
  day: string;
  tradeCount: number;
  /** Closed P&L in the base currency, then in each currency that has no rate. */
  totals: CurrencyAmount[];
};
export type JournalPage = {
  items: JournalTrade[];
  nextCursor: string | null;
  /** The page's days, over all trades that match the filter. */
  days: JournalDay[];
  /** Ignores the filter, and stops at 100. */
  untaggedCount: number;
  /** Matching trades beyond the tier's limit, on the last page. */
  hiddenTradeCount: number;
};
export type TradeFill = {
  executedAt: string;
  isEntry: boolean;
  qty: string;
  price: string;
  fee: string;
  pnl: string | null;
};
export type TradeStopChange = {
  changedAt: string;
  previousStop: string | null;
  stop: string | null;
};
export type TradeDetail = {
  id: string;
  connectionId: string | null;
  externalId: string | null;
  status: TradeStatus;
  symbol: string;
  /** The catalog's symbol, if the asset is in the catalog. */
  assetSymbol: string | null;
  kind: InstrumentKind;
  side: Side;
  qty: string;
  openQty: string;
  isQtyInLots: boolean;
  entry: string;
  exit: string | null;
  multiplier: string;
  currency: string;
  priceCurrency: string | null;
  /** Includes funding and swap. */
  fees: string;
  /** Net of fees, in `currency`. Null until the close. */
  pnl: string | null;
  realizedPnl: string;
  basePnl: string | null;
  stop: string | null;
  initialStop: string | null;
  target: string | null;
  initialRisk: string | null;
  rMultiple: string | null;
  openedAt: string;
  closedAt: string | null;
  hasTimeOfDay: boolean;
  hasOpenTime: boolean;
  setupPlanId: string | null;
  plannedAt: string | null;
  tag: TradeTag | null;
  note: string | null;
  displaySymbol: string;
  pricePrecision: number | null;
  /** The user's date of the close or, until then, of the entry. */
  day: string;
  followedRuleCount: number;
  brokenRuleCount: number;
  ruleResults: RuleResult[];
  account: string;
  funding: string;
  /** Fees in other assets, left out of `fees`. */
  unpricedFees: {
    [key: string]: string;
  };
  fills: TradeFill[];
  stopChanges: TradeStopChange[];
};
export type TradeCreation = {
  /** A repeated value returns the stored trade. */
  externalId?: string | null;
  /** Needed for a planned trade only. */
  status?: TradeStatus | null;
  symbol: string;
  kind?: InstrumentKind | null;
  multiplier?: string | null;
  currency?: string | null;
  side: Side;
  qty: string;
  entry: string;
  exit?: string | null;
  fees?: string;
  /** Defaults to `savedAt`. A planned trade ignores it. */
  openedAt?: string | null;
  closedAt?: string | null;
  stop?: string | null;
  target?: string | null;
  setupPlanId?: string | null;
  tag?: TradeTag | null;
  note?: string | null;
  /** When the user saved this write. An absent or future value counts as now. */
  savedAt?: string | null;
};
export type InstrumentDefaults = {
  kind: InstrumentKind;
  name: string | null;
  currency: string;
  /** Null for a futures contract that is not listed. */
  multiplier: string | null;
};
export type TradeUpdate = {
  symbol?: string | null;
  kind?: InstrumentKind | null;
  multiplier?: string | null;
  currency?: string | null;
  side?: Side | null;
  qty?: string | null;
  entry?: string | null;
  exit?: string | null;
  fees?: string | null;
  openedAt?: string | null;
  closedAt?: string | null;
  /** Recorded as a change on an open trade. Otherwise it corrects the initial stop. */
  stop?: string | null;
  /** Corrects the stop that fixes 1R. */
  initialStop?: string | null;
  target?: string | null;
  setupPlanId?: string | null;
  tag?: TradeTag | null;
  note?: string | null;
  /** When the user saved this write. An absent or future value counts as now. */
  savedAt?: string | null;
};
export type FillCreation = {
  /** A repeated value adds nothing. */
  externalId: string;
  /** True adds to the position; false closes some or all of it. */
  isEntry: boolean;
  qty: string;
  price: string;
  fee?: string;
  executedAt: string;
};
export type WatchedAsset = {
  asset: AssetSummary;
  quote: Quote | null;
  sparkline: number[];
};
export type Watchlist = {
  items: WatchedAsset[];
  nextCursor: string | null;
  maxItemCount: number | null;
  hiddenItemCount: number;
};
export type WatchlistAddition = {
  symbol: string;
};
export type WatchlistOrder = {
  symbols: string[];
};
export const {
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useDeleteAccountMutation,
  useUpdateAccountMutation,
  useAcceptDisclaimerMutation,
  useMarkCreditGrantsSeenMutation,
  useGetSettingOptionsQuery,
  useLazyGetSettingOptionsQuery,
  useGetAccountExportQuery,
  useLazyGetAccountExportQuery,
  useGetAlertsQuery,
  useLazyGetAlertsQuery,
  useCreateAlertMutation,
  useUpdateAlertMutation,
  useDeleteAlertMutation,
  useSignInWithAppleMutation,
  useSignUpMutation,
  useSignInMutation,
  useRequestVerificationMutation,
  useVerifyEmailMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useChangePasswordMutation,
  useGetBillingCatalogQuery,
  useLazyGetBillingCatalogQuery,
  useGetEntitlementQuery,
  useLazyGetEntitlementQuery,
  useSubmitReceiptMutation,
  useListConnectionsQuery,
  useLazyListConnectionsQuery,
  useConnectVenueMutation,
  useListVenuesQuery,
  useLazyListVenuesQuery,
  useGetConnectionQuery,
  useLazyGetConnectionQuery,
  useUpdateConnectionMutation,
  useRemoveConnectionMutation,
  useSyncConnectionMutation,
  useDismissHistoryGapsMutation,
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  useGetHomeQuery,
  useLazyGetHomeQuery,
  useListHomeNewsQuery,
  useLazyListHomeNewsQuery,
  useListImportsQuery,
  useLazyListImportsQuery,
  useGetImportQuery,
  useLazyGetImportQuery,
  useUndoImportMutation,
  useAnswerImportMutation,
  useCommitImportMutation,
  useExportTradesQuery,
  useLazyExportTradesQuery,
  useListInboxItemsQuery,
  useLazyListInboxItemsQuery,
  useGetInboxStatusQuery,
  useLazyGetInboxStatusQuery,
  useMarkInboxReadMutation,
  useGetBriefingQuery,
  useLazyGetBriefingQuery,
  useUpdateInboxSettingsMutation,
  useRunRuleTestQuery,
  useLazyRunRuleTestQuery,
  useGetPlanUsageQuery,
  useLazyGetPlanUsageQuery,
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
  useGetPerformanceQuery,
  useLazyGetPerformanceQuery,
  useGetPlannerInstrumentQuery,
  useLazyGetPlannerInstrumentQuery,
  useCheckPlannedTradeQuery,
  useLazyCheckPlannedTradeQuery,
  useGetRuleCatalogQuery,
  useLazyGetRuleCatalogQuery,
  useGetRuleSentenceQuery,
  useLazyGetRuleSentenceQuery,
  useListPlansQuery,
  useLazyListPlansQuery,
  useCreatePlanMutation,
  useGetPlanQuery,
  useLazyGetPlanQuery,
  useUpdatePlanMutation,
  useDeletePlanMutation,
  useGetReferralsQuery,
  useLazyGetReferralsQuery,
  useListReportsQuery,
  useLazyListReportsQuery,
  useGetReportQuery,
  useLazyGetReportQuery,
  useDeleteReportMutation,
  useGetReportImageQuery,
  useLazyGetReportImageQuery,
  useRetryReportMutation,
  useCorrectReportMutation,
  useListReviewsQuery,
  useLazyListReviewsQuery,
  useCreateReviewMutation,
  useGetReviewQuery,
  useLazyGetReviewQuery,
  useGetScannerStatusQuery,
  useLazyGetScannerStatusQuery,
  useRunScanMutation,
  useSaveScannerSetupMutation,
  useListTradesQuery,
  useLazyListTradesQuery,
  useCreateTradeMutation,
  useGetInstrumentQuery,
  useLazyGetInstrumentQuery,
  useGetTradeQuery,
  useLazyGetTradeQuery,
  useUpdateTradeMutation,
  useDeleteTradeMutation,
  useAddFillMutation,
  useUnlinkTradeMutation,
  useGetWatchlistQuery,
  useLazyGetWatchlistQuery,
  useWatchAssetMutation,
  useReorderWatchlistMutation,
  useUnwatchAssetMutation,
} = injectedRtkApi;
