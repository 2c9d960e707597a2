import { create, isAxiosError } from 'axios';

import type { ErrorResponse } from '@/services/api/generated';

const TIMEOUT_MS = 15_000;
const WHOLE_JOURNAL_TIMEOUT_MS = 120_000;
/** These can judge or delete every trade before they answer, which takes seconds on a very large journal. */
const WHOLE_JOURNAL_ENDPOINTS = new Set([
  'createPlan',
  'deleteAccount',
  'removeConnection',
  'runRuleTest',
  'saveScannerSetup',
  'submitReceipt',
  'updateAccount',
]);

export type ApiRequest = {
  body?: unknown;
  method?: string;
  params?: object;
  responseType?: 'text';
  /** For uploads, which can outlast the default on a slow network. */
  timeoutMs?: number;
  url: string;
};

export type ApiError = {
  code: ErrorResponse['code'] | 'offline' | 'timeout';
  fields: ErrorResponse['fields'];
  message: string;
  /** Null when no reply arrived. */
  status: number | null;
};

export type ApiResult = { data: unknown; error?: undefined } | { data?: undefined; error: ApiError };

export type Transport = (
  request: ApiRequest & { endpointName: string; token: string | null },
) => Promise<ApiResult>;

export function createHttpTransport(apiUrl: string): Transport {
  const client = create({ baseURL: apiUrl, paramsSerializer: { indexes: null } });
  return async ({ body, endpointName, method, params, responseType, timeoutMs, token, url }) => {
    const defaultTimeoutMs = WHOLE_JOURNAL_ENDPOINTS.has(endpointName)
      ? WHOLE_JOURNAL_TIMEOUT_MS
      : TIMEOUT_MS;
    try {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const response = await client.request({
        data: body,
        headers,
        method,
        params,
        responseType,
        timeout: timeoutMs ?? defaultTimeoutMs,
        url,
      });
      return { data: response.data };
    } catch (error) {
      if (!isAxiosError<Partial<ErrorResponse>>(error)) throw error;
      if (!error.response) {
        const code = error.code === 'ECONNABORTED' ? 'timeout' : 'offline';
        return { error: { code, fields: {}, message: error.message, status: null } };
      }
      // A proxy in front of the server answers without the API's error body.
      const { code = 'serviceUnavailable', fields = {}, message = error.message } = error.response.data ?? {};
      return { error: { code, fields, message, status: error.response.status } };
    }
  };
}
