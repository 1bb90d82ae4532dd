import { once } from 'node:events';
import { createServer } from 'node:http';
import { NO_TIMEOUT, wrapFetch } from '../../../test/sources/sourceFactories';
import { SourceError } from './SourceError';

let server;

async function requestFromServer(
  handleRequest,
  { fetchJson = wrapFetch(fetch), ...overrides } = {},
) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = new URL(`http://127.0.0.1:${server.address().port}/`);
  return fetchJson({ url, signal: NO_TIMEOUT, parse: (body) => body, ...overrides });
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('sends the User-Agent header', async () => {
  const headers = await requestFromServer((request, response) =>
    response.end(JSON.stringify(request.headers)),
  );

  expect(headers['user-agent']).toBe('Waft (test)');
});

test('times out a request that gets no response', async () => {
  const controller = new AbortController();

  const result = requestFromServer(() => controller.abort(), { signal: controller.signal });

  await expect(result).rejects.toStrictEqual(new SourceError('The request timed out.'));
});

test('times out a body that stalls after the headers', async () => {
  const controller = new AbortController();
  const fetchJson = wrapFetch((url, init) =>
    fetch(url, init).finally(() => setImmediate(() => controller.abort())),
  );

  const result = requestFromServer((_request, response) => response.write('{"features":'), {
    fetchJson,
    signal: controller.signal,
  });

  await expect(result).rejects.toStrictEqual(new SourceError('The request timed out.'));
});

test('reports a reset connection as a SourceError', async () => {
  const result = requestFromServer((request) => request.socket.resetAndDestroy());

  await expect(result).rejects.toStrictEqual(new SourceError('The connection failed.'));
});

test('propagates a defect in parse', async () => {
  const parse = (body) => body.features.length;

  const result = requestFromServer((_request, response) => response.end('{}'), { parse });

  await expect(result).rejects.toBeInstanceOf(TypeError);
});
