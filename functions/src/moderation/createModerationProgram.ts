import { reportIdSchema } from '@waft/core';
import { Argument, Command, InvalidArgumentError } from 'commander';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import {
  getFlaggedReport,
  listFlaggedReports,
  removeReportAsModerator,
  restoreReport,
} from './moderationActions';
import { formatReportDetails, formatReportSummary } from './reportFormatting';

const DEFAULT_LIST_LIMIT = 100;
const MAX_LIST_LIMIT = 1000;

const listLimitSchema = z.coerce.number().int().min(1).max(MAX_LIST_LIMIT);

interface ModerationDependencies {
  openFirestore: (projectId: string) => Firestore;
  printLine: (line: string) => void;
}

function createArgumentParser<Value>(schema: z.ZodType<Value>) {
  return (text: string): Value => {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    throw new InvalidArgumentError(result.error.issues.map(({ message }) => message).join('; '));
  };
}

export function createModerationProgram({ openFirestore, printLine }: ModerationDependencies) {
  const program = new Command('npm run moderate:reports --')
    .description('Review flagged reports with admin credentials.')
    .requiredOption('--project <projectId>', 'the Firebase project to act on');
  const reportIdArgument = new Argument('<reportId>').argParser(
    createArgumentParser(reportIdSchema),
  );

  function openProject(): Firestore {
    const { project } = program.opts<{ project: string }>();
    printLine(`Project: ${project}`);
    return openFirestore(project);
  }

  program
    .command('list')
    .description('list the reports that have open flags, most flagged first')
    .option(
      '--limit <count>',
      `the maximum number of reports, up to ${MAX_LIST_LIMIT}`,
      createArgumentParser(listLimitSchema),
      DEFAULT_LIST_LIMIT,
    )
    .action(async ({ limit }: { limit: number }) => {
      const reports = await listFlaggedReports(openProject(), limit + 1);
      if (reports.length === 0) printLine('No report has an open flag.');
      for (const report of reports.slice(0, limit)) printLine(formatReportSummary(report));
      if (reports.length > limit) printLine(`More reports have open flags than --limit ${limit}.`);
    });

  program
    .command('show')
    .description('print a report and all its flags')
    .addArgument(reportIdArgument)
    .action(async (reportId: string) => {
      printLine(formatReportDetails(await getFlaggedReport(openProject(), reportId)));
    });

  program
    .command('restore')
    .description('make a report visible and dismiss its flags')
    .addArgument(reportIdArgument)
    .action(async (reportId: string) => {
      await restoreReport(openProject(), reportId);
      printLine(`Restored report ${reportId}.`);
    });

  program
    .command('remove')
    .description('remove a report for everyone; this cannot be undone')
    .addArgument(reportIdArgument)
    .action(async (reportId: string) => {
      await removeReportAsModerator(openProject(), reportId);
      printLine(`Removed report ${reportId}.`);
    });

  return program;
}
