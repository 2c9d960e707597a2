import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createHttpTransport, type ApiRequest } from '@/services/api/transport';

let server: Server;

async function sendRequest(listener: RequestListener, request: Partial<ApiRequest> = {}) {
  server = createServer(listener);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const transport = createHttpTransport(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  return transport({ endpointName: 'example', token: 'secret', url: '/example', ...request });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('sends the token as a bearer header', async () => {
  const { data } = await sendRequest((request, response) => response.end(request.headers.authorization));

  expect(data).toBe('Bearer secret');
});

test('repeats the name of an array parameter', async () => {
  const { data } = await sendRequest((request, response) => response.end(request.url), {
    params: { symbols: ['A', 'B'] },
  });

  expect(data).toBe('/example?symbols=A&symbols=B');
});

test('returns the code of an error body', async () => {
  const { error } = await sendRequest((_request, response) =>
    response.writeHead(402).end('{"code":"noCredits"}'),
  );

  expect(error).toMatchObject({ code: 'noCredits', status: 402 });
});

test('reports the error page of a proxy as an outage', async () => {
  const { error } = await sendRequest((_request, response) =>
    response.writeHead(502).end('<h1>Bad Gateway</h1>'),
  );

  expect(error).toMatchObject({ code: 'serviceUnavailable', status: 502 });
});

test('reports a dropped connection as offline', async () => {
  const { error } = await sendRequest((request) => request.socket.destroy());

  expect(error?.code).toBe('offline');
});

test('reports a silent server as a timeout', async () => {
  const { error } = await sendRequest(() => undefined, { timeoutMs: 50 });

  expect(error?.code).toBe('timeout');
});
