import { createReportDatabase } from '../../test/createReportDatabase';
import { buildSubmitRequest } from '../../test/reportFactories';
import { deleteContributorData } from './deleteContributorData';
import { flagReport } from './flagReport';
import { removeReport } from './removeReport';
import { submitReport } from './submitReport';

const { addFlags, buildContext, readDocuments, readReport, storeReport } = createReportDatabase();
const ownerContext = buildContext('owner');

function sendFlag(reportId, uid) {
  return flagReport(buildContext(uid), { reportId, reason: 'spam' });
}

/** For a call that either order of a race allows to succeed or to be refused with `reason`. */
function allowRefusal(promise, reason) {
  return promise.catch((error) => {
    if (error.details?.reason !== reason) throw error;
  });
}

test('15 parallel submits store exactly 10 reports', async () => {
  const requests = Array.from({ length: 15 }, () => buildSubmitRequest());

  await Promise.all(
    requests.map((request) =>
      allowRefusal(submitReport(ownerContext, request), 'daily_report_limit'),
    ),
  );

  expect(await readDocuments('reports')).toHaveLength(10);
});

test('parallel submits of one id use one unit of quota', async () => {
  const request = buildSubmitRequest();

  await Promise.all([submitReport(ownerContext, request), submitReport(ownerContext, request)]);

  const [contributor] = await readDocuments('contributors');
  expect(contributor.reportTimes).toHaveLength(1);
});

test('parallel flags from one contributor count once', async () => {
  const { id } = await storeReport();

  await Promise.all(['a', 'a', 'a'].map((uid) => sendFlag(id, uid)));

  expect(await readReport(id)).toMatchObject({ status: 'visible', flagCount: 1 });
});

test('parallel flags from three contributors hide the report', async () => {
  const { id } = await storeReport();

  await Promise.all(['a', 'b', 'c'].map((uid) => sendFlag(id, uid)));

  expect(await readReport(id)).toMatchObject({ status: 'flagged_hidden', flagCount: 3 });
});

test('a third flag that races a removal leaves the report removed', async () => {
  const { id } = await storeReport();
  await addFlags(id, ['a', 'b']);

  await Promise.all([
    allowRefusal(sendFlag(id, 'c'), 'report_not_found'),
    removeReport(ownerContext, { reportId: id }),
  ]);

  expect(await readReport(id)).toMatchObject({ status: 'removed' });
});

test('a submit that races deleteContributorData leaves no report', async () => {
  await Promise.all([
    allowRefusal(submitReport(ownerContext, buildSubmitRequest()), 'contributor_deleted'),
    deleteContributorData(ownerContext),
  ]);

  expect(await readDocuments('reports')).toEqual([]);
});

test('parallel deleteContributorData calls withdraw a flag once', async () => {
  const { id } = await storeReport();
  await addFlags(id, ['a', 'b']);

  await Promise.all(['a', 'a'].map((uid) => deleteContributorData(buildContext(uid))));

  expect(await readReport(id)).toMatchObject({ flagCount: 1 });
});
