import { addHours, addSeconds, subHours, subSeconds } from 'date-fns';
import { createReportDatabase } from '../../test/createReportDatabase';
import { buildRefusal, buildSubmitRequest, NOW } from '../../test/reportFactories';
import { removeReport } from './removeReport';
import { submitReport } from './submitReport';

const { buildContext, readDocuments, readReport } = createReportDatabase();
const context = buildContext('owner');

function submitAt(now, uid = 'owner') {
  const request = buildSubmitRequest({ observedAt: now.toISOString() });
  return submitReport(buildContext(uid, now), request);
}

async function submitReports(reportCount, now = NOW) {
  for (let index = 0; index < reportCount; index += 1) await submitAt(now);
}

test('returns a visible report that belongs to the caller', async () => {
  const request = buildSubmitRequest();

  const { report } = await submitReport(context, request);

  expect(report).toEqual({
    id: request.id,
    contributorId: 'owner',
    smellType: 'coffee',
    pleasant: true,
    strength: 3,
    emojis: ['☕'],
    approxLat: 39.783,
    approxLon: -104.961,
    observedAt: '2026-06-15T18:00:00.000Z',
    createdAt: '2026-06-15T18:00:00.000Z',
    status: 'visible',
    flagCount: 0,
  });
});

test('stores coordinates rounded to 0.003°', async () => {
  const request = buildSubmitRequest({ lat: 39.781234, lon: -104.956789 });

  await submitReport(context, request);

  expect(await readReport(request.id)).toMatchObject({ approxLat: 39.78, approxLon: -104.958 });
});

test('stores neither a note nor the exact coordinates', async () => {
  const request = buildSubmitRequest({ lat: 39.781234, lon: -104.956789, note: 'near bus stop' });

  await submitReport(context, request);

  expect(JSON.stringify(await readReport(request.id))).not.toMatch(/bus stop|\.781234|\.956789/);
});

test.each([
  ['Toronto', { lat: 43.653, lon: -79.383 }],
  ['the Pacific', { lat: 30, lon: -140 }],
  ['the North Pole', { lat: 90, lon: 180 }],
  ['the South Pole', { lat: -90, lon: -180 }],
])('rejects a report in %s', async (_name, coordinates) => {
  await expect(submitReport(context, buildSubmitRequest(coordinates))).rejects.toMatchObject({
    ...buildRefusal('out-of-range', 'outside_coverage'),
    message: 'Coverage is limited to the United States.',
  });
});

describe('observedAt', () => {
  test.each([90, 120])('is stored as the server time when it is %i s ahead', async (seconds) => {
    const request = buildSubmitRequest({ observedAt: addSeconds(NOW, seconds).toISOString() });

    await submitReport(context, request);

    expect((await readReport(request.id)).observedAt.toDate()).toEqual(NOW);
  });

  test('is accepted exactly 24 h before the server time', async () => {
    const observedAt = subHours(NOW, 24).toISOString();

    const { report } = await submitReport(context, buildSubmitRequest({ observedAt }));

    expect(report.observedAt).toBe(observedAt);
  });

  test('is converted to UTC', async () => {
    const request = buildSubmitRequest({ observedAt: '2026-06-15T11:30:00-06:00' });

    const { report } = await submitReport(context, request);

    expect(report.observedAt).toBe('2026-06-15T17:30:00.000Z');
  });

  test.each([
    ['2026-06-15T18:02:00.001Z', 'observed_at_in_future'],
    ['9999-12-31T23:59:59-23:59', 'observed_at_in_future'],
    ['2026-06-14T17:59:59.999Z', 'observed_at_too_old'],
    ['0000-01-01T00:00:00Z', 'observed_at_too_old'],
  ])('%s is rejected with %s', async (observedAt, reason) => {
    await expect(submitReport(context, buildSubmitRequest({ observedAt }))).rejects.toMatchObject(
      buildRefusal('invalid-argument', reason),
    );
  });
});

describe('the daily limit', () => {
  const limitRefusal = {
    ...buildRefusal('resource-exhausted', 'daily_report_limit'),
    message: 'Daily report limit reached.',
  };

  test('rejects the 11th report within 24 h', async () => {
    await submitReports(10);

    await expect(submitAt(subSeconds(addHours(NOW, 24), 1))).rejects.toMatchObject(limitRefusal);
  });

  test('frees one unit when the oldest report is 24 h old', async () => {
    await submitAt(subHours(NOW, 24));
    await submitReports(9, subHours(NOW, 1));

    await expect(submitAt(NOW)).resolves.toHaveProperty('report');
    await expect(submitAt(NOW)).rejects.toMatchObject(limitRefusal);
  });

  test('counts a backdated report at the server time', async () => {
    const observedAt = subHours(NOW, 23).toISOString();
    await submitReport(context, buildSubmitRequest({ observedAt }));
    await submitReports(9);

    await expect(submitAt(addHours(NOW, 2))).rejects.toMatchObject(limitRefusal);
  });

  test('is not refunded by a removal', async () => {
    const { report } = await submitAt(NOW);
    await submitReports(9);

    await removeReport(context, { reportId: report.id });

    await expect(submitAt(NOW)).rejects.toMatchObject(limitRefusal);
  });

  test('applies to each contributor separately', async () => {
    await submitReports(10);

    await expect(submitAt(NOW, 'other')).resolves.toHaveProperty('report');
  });
});

describe('a retry', () => {
  test('returns the stored report, whatever the other fields say', async () => {
    const request = buildSubmitRequest();
    const firstResponse = await submitReport(context, request);

    expect(await submitReport(context, { ...request, strength: 5 })).toEqual(firstResponse);
  });

  test('uses no quota', async () => {
    const request = buildSubmitRequest();
    await submitReport(context, request);

    await submitReport(context, request);

    const [contributor] = await readDocuments('contributors');
    expect(contributor.reportTimes).toHaveLength(1);
  });

  test('succeeds at the daily limit', async () => {
    const request = buildSubmitRequest();
    await submitReports(9);
    const firstResponse = await submitReport(context, request);

    expect(await submitReport(context, request)).toEqual(firstResponse);
  });

  test('succeeds when observedAt has become more than 24 h old', async () => {
    const request = buildSubmitRequest();
    const firstResponse = await submitReport(context, request);

    const laterContext = buildContext('owner', addHours(NOW, 48));

    expect(await submitReport(laterContext, request)).toEqual(firstResponse);
  });

  test('leaves a removed report removed', async () => {
    const request = buildSubmitRequest();
    await submitReport(context, request);
    await removeReport(context, { reportId: request.id });

    await submitReport(context, request);

    expect(await readReport(request.id)).toMatchObject({ status: 'removed' });
  });

  test('is rejected from another uid', async () => {
    const request = buildSubmitRequest();
    await submitReport(context, request);

    await expect(submitReport(buildContext('other'), request)).rejects.toMatchObject(
      buildRefusal('permission-denied', 'not_owner'),
    );
  });
});
