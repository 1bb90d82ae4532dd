import { randomUUID } from 'node:crypto';
import { createReportDatabase } from '../../test/createReportDatabase';
import { buildRefusal } from '../../test/reportFactories';
import { removeReport } from './removeReport';

const { buildContext, readReport, storeReport } = createReportDatabase();

test.each(['visible', 'flagged_hidden', 'removed'])(
  'lets the owner remove a %s report',
  async (status) => {
    const { id } = await storeReport({ status });

    await removeReport(buildContext('owner'), { reportId: id });

    expect(await readReport(id)).toMatchObject({ status: 'removed' });
  },
);

test('does not let another uid remove a report', async () => {
  const { id } = await storeReport();

  await expect(removeReport(buildContext('other'), { reportId: id })).rejects.toMatchObject(
    buildRefusal('permission-denied', 'not_owner'),
  );
  expect(await readReport(id)).toMatchObject({ status: 'visible' });
});

test('rejects an unknown reportId', async () => {
  const request = { reportId: randomUUID() };

  await expect(removeReport(buildContext('owner'), request)).rejects.toMatchObject(
    buildRefusal('not-found', 'report_not_found'),
  );
});
