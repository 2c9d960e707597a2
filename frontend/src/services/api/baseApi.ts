import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiError, ApiRequest } from '@/services/api/transport';
import type { Services } from '@/services/services';
import { connectivityChanged } from '@/store/connectivity';
import { selectToken, signedOut, type SessionState } from '@/store/session';

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  { dispatch, endpoint, extra, getState },
) => {
  const getToken = () => selectToken(getState() as { session: SessionState });
  const token = getToken();
  const result = await (extra as Services).transport({ ...request, endpointName: endpoint, token });

  if (result.error?.code !== 'timeout')
    dispatch(connectivityChanged({ isOffline: result.error?.code === 'offline' }));
  if (getToken() !== token) {
    // The reply belongs to a session that has ended, so the current user must not see it.
    return {
      error: {
        code: 'unauthorized',
        fields: {},
        message: 'the session changed during the request',
        status: 401,
      },
    };
  }
  if (token !== null && result.error?.status === 401) dispatch(signedOut());
  return result;
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnMountOrArgChange: 30,
  refetchOnReconnect: true,
});
