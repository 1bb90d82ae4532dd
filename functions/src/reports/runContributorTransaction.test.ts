import { createReportDatabase } from '../../test/createReportDatabase';
import { buildSubmitRequest } from '../../test/reportFactories';
import { flagReport } from './flagReport';
import { removeReport } from './removeReport';
import { submitReport } from './submitReport';

const { firestore, buildContext, readDocuments, storeReport } = createReportDatabase();

function readAllCollections() {
  return Promise.all(['reports', 'flags', 'contributors'].map(readDocuments));
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['submitReport', (id) => submitReport(buildContext('other'), buildSubmitRequest({ id }))],
  ['flagReport', (reportId) => flagReport(buildContext('owner'), { reportId, reason: 'spam' })],
  ['removeReport', (reportId) => removeReport(buildContext('other'), { reportId })],
])('a refused %s', (_name, sendWrite) => {
  test('commits its transaction, so that no rollback outlives the response', async () => {
    const { id } = await storeReport();
    const transactionSpy = jest.spyOn(firestore, 'runTransaction');

    await expect(sendWrite(id)).rejects.toMatchObject({ code: 'permission-denied' });

    await expect(transactionSpy.mock.results[0].value).resolves.toBeDefined();
  });

  test('changes no document', async () => {
    const { id } = await storeReport();
    const expectedDocuments = await readAllCollections();

    await expect(sendWrite(id)).rejects.toMatchObject({ code: 'permission-denied' });

    expect(await readAllCollections()).toEqual(expectedDocuments);
  });
});
