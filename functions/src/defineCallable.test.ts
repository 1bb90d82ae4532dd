import { inspect } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { buildRefusal, buildSubmitRequest, DENVER } from '../test/reportFactories';
import { createRefusal } from './createRefusal';
import { defineCallable } from './defineCallable';

jest.mock('firebase-functions/logger');

const SENSITIVE_URL = 'https://example.com/?latitude=39.783&api_key=secret';

function runCallable(name, data, handler = jest.fn()) {
  return defineCallable(name, {}, () => ({}), handler).run({ data, auth: { uid: 'caller' } });
}

function catchHandlerError(error) {
  return runCallable('getWind', DENVER, () => Promise.reject(error)).catch((reason) => reason);
}

beforeEach(() => jest.clearAllMocks());

test('takes the uid from the token', async () => {
  const handler = jest.fn();

  await runCallable('getWind', { ...DENVER, uid: 'other' }, handler);

  expect(handler).toHaveBeenCalledWith({ uid: 'caller' }, expect.anything());
});

test('drops unknown request keys', async () => {
  const handler = jest.fn();

  await runCallable('getWind', { ...DENVER, note: 'near bus stop' }, handler);

  expect(handler).toHaveBeenCalledWith(expect.anything(), DENVER);
});

test.each([
  ['submitReport', /^strength: .*<=5$/, buildSubmitRequest({ strength: 6 })],
  ['getWind', /^lat: .*<=90; lon: .*>=-180$/, { lat: 91, lon: -181 }],
  ['listReports', /^radiusMiles: .*2\|5\|10$/, { ...DENVER, radiusMiles: 3 }],
  ['geocode', /^query: .*<=200 characters$/, { query: 'x'.repeat(201) }],
])('%s names the invalid parameter and its limit', async (name, expectedMessage, data) => {
  await expect(runCallable(name, data)).rejects.toThrow(expectedMessage);
});

test('describes an oversized array once, not per element', async () => {
  const request = buildSubmitRequest({ emojis: Array(1000).fill('text') });

  await expect(runCallable('submitReport', request)).rejects.toThrow(/^emojis: [^;]*<=3 items$/);
});

test('passes a refusal of the handler to the client', async () => {
  expect(await catchHandlerError(createRefusal('outside_coverage'))).toMatchObject(
    buildRefusal('out-of-range', 'outside_coverage'),
  );
});

describe.each([
  ['an Error', new Error(SENSITIVE_URL, { cause: new Error(SENSITIVE_URL) })],
  ['a string', SENSITIVE_URL],
])('when the handler throws %s', (_name, error) => {
  test('answers with a generic internal error', async () => {
    expect((await catchHandlerError(error)).toJSON()).toEqual({
      status: 'INTERNAL',
      message: 'getWind failed.',
    });
  });

  test('logs neither the error text nor the request', async () => {
    await catchHandlerError(error);

    expect(logger.error).toHaveBeenCalledTimes(1);
    expect(inspect(logger.error.mock.calls, { depth: null })).not.toMatch(/example\.com|39\.783/);
  });
});

test('logs the name, code and stack frames of an unexpected error', async () => {
  await catchHandlerError(Object.assign(new TypeError('text'), { code: 14 }));

  expect(logger.error).toHaveBeenCalledWith('getWind failed.', {
    errorName: 'TypeError',
    errorCode: 14,
    stackFrames: expect.arrayContaining([expect.stringContaining('defineCallable.test.ts')]),
  });
});
