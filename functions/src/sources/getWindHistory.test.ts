import { CALLABLE_CONTRACT, DAY_MS, HOUR_MS, MINUTE_MS } from '@waft/core';
import { createSourceHarness } from '../../test/sources/createSourceHarness';
import {
  buildNwsObservation,
  DENVER,
  NOW,
  respondWithStatus,
} from '../../test/sources/sourceFactories';
import { getWind } from './getWind';
import { getWindHistory } from './getWindHistory';

jest.mock('firebase-functions/logger');

const harness = createSourceHarness();

const getHourIndex = (time) => Math.floor(new Date(time).getTime() / HOUR_MS);

function failDay(date) {
  harness.stubRequests(new RegExp(`start=${date}`), respondWithStatus(500));
}

async function listDates() {
  const { data } = await getWindHistory(harness.context, DENVER);
  return [...new Set(data.map(({ observedAt }) => observedAt.split('T')[0]))];
}

test('returns one reading for each of the last 168 hours, oldest first', async () => {
  const result = await getWindHistory(harness.context, DENVER);

  const { data } = CALLABLE_CONTRACT.getWindHistory.response.parse(result);
  expect(data.map(({ observedAt }) => getHourIndex(NOW) - getHourIndex(observedAt))).toEqual(
    Array.from({ length: 168 }, (_, index) => 167 - index),
  );
});

test('ends with the current wind', async () => {
  const wind = await getWind(harness.context, DENVER);

  const { data } = await getWindHistory(harness.context, DENVER);

  expect(data.at(-1)).toEqual(wind.data);
});

test('keeps calm and variable hours', async () => {
  const { data } = await getWindHistory(harness.context, DENVER);

  expect(new Set(data.map(({ state }) => state))).toEqual(
    new Set(['directional', 'calm', 'variable']),
  );
});

test('shares the history of a station between points in different cells', async () => {
  await getWindHistory(harness.context, DENVER);

  await getWindHistory(harness.context, { lat: 39.72, lon: -105.03 });

  expect(harness.requests.filter(({ url }) => url.searchParams.has('start'))).toHaveLength(8);
});

test('refreshes only the unfinished day', async () => {
  await getWindHistory(harness.context, DENVER);
  const requestCount = harness.requests.length;
  harness.advanceTime(15 * MINUTE_MS);

  await getWindHistory(harness.context, DENVER);

  const starts = harness.requests
    .slice(requestCount)
    .flatMap(({ url }) => url.searchParams.getAll('start'));
  expect(starts).toEqual(['2027-01-09T00:00:00Z']);
});

test('starts the series after a failed day, so that it has no gap', async () => {
  failDay('2027-01-06');

  expect(await listDates()).toEqual(['2027-01-07', '2027-01-08', '2027-01-09']);
});

test('ends the series before today when only today fails', async () => {
  failDay('2027-01-09');

  expect((await listDates()).at(-1)).toBe('2027-01-08');
});

test('completes a shortened series on the next call', async () => {
  failDay('2027-01-06');
  await getWindHistory(harness.context, DENVER);
  harness.removeStubs();

  const { data } = await getWindHistory(harness.context, DENVER);

  expect(data).toHaveLength(168);
});

test('does not join today to a stale day that was cached before its end', async () => {
  await getWindHistory(harness.context, DENVER);
  harness.advanceTime(DAY_MS);
  failDay('2027-01-09');

  expect(await listDates()).toEqual(['2027-01-10']);
});

test('pages through a day of one-minute observations', async () => {
  const observations = Array.from({ length: 19.5 * 60 }, (_, ageMinutes) =>
    buildNwsObservation({ ageMinutes }),
  );
  harness.stubRequests(/start=2027-01-09/, (url) => {
    const endMs = Date.parse(url.searchParams.get('end'));
    const features = observations.filter(
      ({ properties }) => Date.parse(properties.timestamp) <= endMs,
    );
    return Response.json({ features: features.slice(0, 500) });
  });

  const { data } = await getWindHistory(harness.context, DENVER);

  expect(data).toHaveLength(168);
});
