import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiError, ApiRequest } from '@/services/api/transport';
import type { Services } from '@/services/services';
import { connectivityChanged } from '@/store/connectivity';
import { signedOut, type SessionState } from '@/store/session';

const TOKEN_REPLACING_ENDPOINT = 'changePassword';

const SESSION_ENDED_ERROR: ApiError = {
  code: 'unauthorized',
  fields: {},
  message: 'the session changed during the request',
  status: 401,
};

/** A password change revokes the old token on the server before its reply delivers the new one. */
async function waitForTokenReplacement({ dispatch, endpoint }: BaseQueryApi): Promise<void> {
  if (endpoint === TOKEN_REPLACING_ENDPOINT) return;
  const mutations = dispatch(baseApi.util.getRunningMutationsThunk());
  await Promise.all(mutations.filter(({ arg }) => arg.endpointName === TOKEN_REPLACING_ENDPOINT));
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, queryApi, options) => {
  const { dispatch, endpoint, extra, getState } = queryApi;
  const getSession = () => (getState() as { session: SessionState }).session;
  const { id: sessionId, token } = getSession();
  const result = await (extra as Services).transport({ ...request, endpointName: endpoint, token });

  if (result.error?.code !== 'timeout')
    dispatch(connectivityChanged({ isOffline: result.error?.code === 'offline' }));
  const isTokenRefused = token !== null && result.error?.status === 401;
  if (isTokenRefused) await waitForTokenReplacement(queryApi);

  // The reply belongs to a session that has ended, so the current user must not see it.
  if (getSession().id !== sessionId) return { error: SESSION_ENDED_ERROR };
  if (!isTokenRefused) return result;
  if (getSession().token !== token) return sendRequest(request, queryApi, options);
  dispatch(signedOut());
  return result;
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnMountOrArgChange: 30,
  refetchOnReconnect: true,
});
