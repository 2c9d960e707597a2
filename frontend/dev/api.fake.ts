/** An in-memory API for screen tests: typed canned replies that can delay, fail or answer 401. */
import type { ApiError, ApiRequest, ApiResult, Transport } from '@/services/api/transport';

type Endpoint<Data> = { name: string; Types: { ResultType: Data } };
type RecordedRequest = Parameters<Transport>[0];

export class FakeApi {
  private readonly handlers = new Map<string, (request: ApiRequest) => Promise<ApiResult>>();
  private readonly requests: RecordedRequest[] = [];
  private isOffline = false;

  /** An endpoint without a reply answers 404. */
  readonly transport: Transport = async (request) => {
    if (this.isOffline) return buildFailure('offline', null);
    this.requests.push(request);
    return this.handlers.get(request.endpointName)?.(request) ?? buildFailure('notFound', 404);
  };

  setReply<Data>(endpoint: Endpoint<Data>, data: NoInfer<Data>, delayMs = 0): void {
    this.handlers.set(endpoint.name, async () => {
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      return { data: data ?? null };
    });
  }

  setFailure(
    endpoint: Endpoint<unknown>,
    code: ApiError['code'],
    status: number | null,
    fields: ApiError['fields'] = {},
  ): void {
    this.handlers.set(endpoint.name, async () => buildFailure(code, status, fields));
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
  }

  listRequests(endpoint: Endpoint<unknown>): RecordedRequest[] {
    return this.requests.filter(({ endpointName }) => endpointName === endpoint.name);
  }
}

function buildFailure(
  code: ApiError['code'],
  status: number | null,
  fields: ApiError['fields'] = {},
): ApiResult {
  return { error: { code, fields, message: code, status } };
}
