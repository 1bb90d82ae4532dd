import { randomUUID } from 'node:crypto';
import { createReportDatabase } from '../../test/createReportDatabase';
import { createModerationProgram } from './createModerationProgram';

const { firestore, addFlags, readDocuments, readReport, storeReport } = createReportDatabase();

/** Returns the printed lines. A usage error rejects instead of ending the process. */
async function runProgram(...commandArguments) {
  const lines = [];
  const program = createModerationProgram({
    openFirestore: () => firestore,
    printLine: (text) => lines.push(...text.split('\n')),
  });
  for (const command of [program, ...program.commands]) {
    command.exitOverride().configureOutput({ writeErr: jest.fn() });
  }
  await program.parseAsync(commandArguments, { from: 'user' });
  return lines;
}

function runCommand(...commandArguments) {
  return runProgram('--project', 'demo-waft', ...commandArguments);
}

async function storeFlaggedReport(uids = ['a', 'b', 'c']) {
  const { id } = await storeReport();
  await addFlags(id, uids);
  return id;
}

test.each(['show', 'restore', 'remove'])('%s names the project first', async (command) => {
  const { id } = await storeReport();

  const [firstLine] = await runCommand(command, id);

  expect(firstLine).toBe('Project: demo-waft');
});

test('requires --project', async () => {
  await expect(runProgram('list')).rejects.toThrow("required option '--project <projectId>'");
});

test.each(['show', 'restore', 'remove'])('%s rejects an unknown reportId', async (command) => {
  const reportId = randomUUID();

  await expect(runCommand(command, reportId)).rejects.toThrow(`No report has the id ${reportId}.`);
});

test.each(['show', 'restore', 'remove'])('%s rejects a malformed reportId', async (command) => {
  await expect(runCommand(command, 'a/b')).rejects.toThrow(/reportId.*Invalid UUID/);
});

describe('list', () => {
  test('prints flagged reports with their reasons, most flagged first', async () => {
    const visibleReportId = await storeFlaggedReport(['a']);
    const hiddenReportId = await storeFlaggedReport(['a', 'b']);
    await addFlags(hiddenReportId, ['c'], 'offensive');

    expect(await runCommand('list')).toEqual([
      'Project: demo-waft',
      `${hiddenReportId}\t2026-06-15T18:00:00.000Z\tflagged_hidden\tcoffee\toffensive (1), spam (2)`,
      `${visibleReportId}\t2026-06-15T18:00:00.000Z\tvisible\tcoffee\tspam (1)`,
    ]);
  });

  test.each(['restore', 'remove'])('omits a report after %s', async (command) => {
    await runCommand(command, await storeFlaggedReport());

    expect(await runCommand('list')).toEqual(['Project: demo-waft', 'No report has an open flag.']);
  });

  test('says when --limit truncates the list', async () => {
    await storeFlaggedReport(['a']);
    const hiddenReportId = await storeFlaggedReport();

    expect(await runCommand('list', '--limit', '1')).toEqual([
      'Project: demo-waft',
      expect.stringContaining(hiddenReportId),
      'More reports have open flags than --limit 1.',
    ]);
  });

  test.each(['0', '1001', 'many'])('rejects --limit %s', async (limit) => {
    await expect(runCommand('list', '--limit', limit)).rejects.toThrow(/--limit.*is invalid/);
  });
});

test('show prints the fields of a report and the state of each flag', async () => {
  const reportId = await storeFlaggedReport(['a']);
  await runCommand('restore', reportId);
  await addFlags(reportId, ['b'], 'false');

  expect(await runCommand('show', reportId)).toEqual(
    expect.arrayContaining([
      'smellType: coffee',
      'emojis: ☕',
      '  2026-06-15T18:00:00.000Z  a  spam, dismissed',
      '  2026-06-15T18:00:00.000Z  b  false, open',
    ]),
  );
});

describe('restore', () => {
  test('makes a hidden report visible', async () => {
    const reportId = await storeFlaggedReport();

    await runCommand('restore', reportId);

    expect(await readReport(reportId)).toMatchObject({ status: 'visible', flagCount: 0 });
  });

  test('dismisses the flags of that report only', async () => {
    await storeFlaggedReport(['a']);
    const reportId = await storeFlaggedReport(['a']);

    await runCommand('restore', reportId);

    const flags = await readDocuments('flags');
    expect(flags.filter(({ isDismissed }) => isDismissed)).toMatchObject([{ reportId }]);
  });

  test('stops the same three contributors from hiding the report again', async () => {
    const reportId = await storeFlaggedReport(['a', 'b', 'c']);
    await runCommand('restore', reportId);

    await addFlags(reportId, ['a', 'b', 'c']);

    expect(await readReport(reportId)).toMatchObject({ status: 'visible', flagCount: 0 });
  });

  test('lets three other contributors hide the report again', async () => {
    const reportId = await storeFlaggedReport(['a', 'b', 'c']);
    await runCommand('restore', reportId);

    await addFlags(reportId, ['d', 'e', 'f']);

    expect(await readReport(reportId)).toMatchObject({ status: 'flagged_hidden', flagCount: 3 });
  });

  test('rejects a removed report', async () => {
    const { id } = await storeReport({ status: 'removed' });

    await expect(runCommand('restore', id)).rejects.toThrow('has the status removed');
  });
});

test('remove sets the status of a hidden report to removed', async () => {
  const reportId = await storeFlaggedReport();

  await runCommand('remove', reportId);

  expect(await readReport(reportId)).toMatchObject({ status: 'removed' });
});
