import { Query } from 'firebase-admin/firestore';
import { indexes } from '../../firestore.indexes.json';
import { listFlaggedReports, restoreReport } from '../src/moderation/moderationActions';
import { deleteContributorData } from '../src/reports/deleteContributorData';
import { listMyReports } from '../src/reports/listMyReports';
import { listReports } from '../src/reports/listReports';
import { purgeExpiredDocuments } from '../src/reports/purgeExpiredDocuments';
import { createReportDatabase } from './createReportDatabase';
import { DENVER_AREA } from './reportFactories';

const EQUALITY_OPERATORS = ['==', 'in'];

const { firestore, addFlags, buildContext, storeReport } = createReportDatabase();

/** Returns a map that receives the `where` and `orderBy` clauses of each query that is built. */
function recordQueryClauses() {
  const clausesByQuery = new Map();
  for (const method of ['where', 'orderBy']) {
    const addClause = Query.prototype[method];
    jest.spyOn(Query.prototype, method).mockImplementation(function (...clauseArguments) {
      const query = addClause.apply(this, clauseArguments);
      const [fieldPath, operator] = clauseArguments;
      clausesByQuery.set(query, [
        ...(clausesByQuery.get(this) ?? []),
        { method, fieldPath, operator },
      ]);
      clausesByQuery.delete(this);
      return query;
    });
  }
  return clausesByQuery;
}

/** An index lists the equality fields, then the sort fields, then the other range fields. */
function getIndexFields(clauses) {
  const orderedClauses = [
    ...clauses.filter(({ operator }) => EQUALITY_OPERATORS.includes(operator)),
    ...clauses.filter(({ method }) => method === 'orderBy'),
    ...clauses,
  ];
  const isDescending = (fieldPath) =>
    clauses.some((clause) => clause.fieldPath === fieldPath && clause.operator === 'desc');
  return Array.from(new Set(orderedClauses.map(({ fieldPath }) => fieldPath)), (fieldPath) => ({
    fieldPath,
    order: isDescending(fieldPath) ? 'DESCENDING' : 'ASCENDING',
  }));
}

afterEach(() => jest.restoreAllMocks());

// The emulator runs any query, whereas production refuses one that has no index.
test('declares exactly the composite indexes that the queries need', async () => {
  const context = buildContext('owner');
  const { id } = await storeReport();
  await addFlags(id, ['flagger']);
  const clausesByQuery = recordQueryClauses();

  await listReports(context, DENVER_AREA);
  await listMyReports(context);
  await listFlaggedReports(firestore, 10);
  await restoreReport(firestore, id);
  await deleteContributorData(context);
  await purgeExpiredDocuments(context);

  const requiredIndexes = Array.from(clausesByQuery.values(), getIndexFields).filter(
    (fields) => fields.length > 1,
  );
  expect(new Set(indexes.map(({ fields }) => JSON.stringify(fields)))).toEqual(
    new Set(requiredIndexes.map((fields) => JSON.stringify(fields))),
  );
});
