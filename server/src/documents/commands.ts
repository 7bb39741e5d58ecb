import { calendarDate } from '@leads/contract/api/fields';
import { documentType, documentTypeLabels } from '@leads/contract/documents/document';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { withOperator } from '../cli/operator';
import { jsonOption, printable, printResult, type OutputOptions } from '../cli/output';
import { Refusal } from '../refusal';
import { attachFiles, attachFolder, type AttachReport, type Details } from './attach-files';

interface AttachOptions extends Details, OutputOptions {
  folder?: string;
}

function parseDate(value: string): string {
  if (calendarDate.safeParse(value).success) return value;
  throw new InvalidArgumentError('Write a real date, like 2027-03-23.');
}

function attach(
  projectId: string | undefined,
  files: string[],
  options: AttachOptions,
): Promise<AttachReport> {
  const { folder, title } = options;
  if (folder !== undefined && projectId === undefined) {
    return withOperator((operator) => attachFolder(operator, folder, options));
  }
  if (folder !== undefined || projectId === undefined || files.length === 0) {
    throw new Refusal('invalid', 'Give either a project id and PDFs, or --folder');
  }
  if (title !== undefined && files.length > 1)
    throw new Refusal('invalid', '--title names one PDF, not several');
  return withOperator((operator) => attachFiles(operator, projectId, files, options));
}

function describe(document: AttachReport['documents'][number]): string {
  const { title, type, projectId, pageCount, unreadablePages, id } = document;
  const pages = `${pageCount} ${pageCount === 1 ? 'page' : 'pages'}`;
  const unreadable =
    unreadablePages.length > 0 ? `, ${unreadablePages.length} without readable text` : '';
  const ocr = document.awaitsOcr ? ', queued for OCR' : '';
  const done = document.outcome === 'updated' ? `Corrected ${title} in` : `Attached ${title} to`;
  return `${done} ${projectId} (${documentTypeLabels[type]}, ${pages}${unreadable}${ocr}), with id ${id}`;
}

function print(report: AttachReport, options: OutputOptions): void {
  const { documents, rejected, unmatchedFolders, skippedFiles } = report;
  for (const name of unmatchedFolders)
    console.error(printable(`Skipped the folder ${name}: no project has that id`));
  for (const file of skippedFiles) console.error(printable(`Skipped ${file}: it is not a PDF`));
  for (const { file, message } of rejected) console.error(printable(`${file}: ${message}`));
  const changed = documents.filter(({ outcome }) => outcome !== 'unchanged');
  const added = changed.filter(({ outcome }) => outcome === 'created');
  printResult(options, report, [
    ...changed.map(describe),
    `${added.length} attached, ${documents.length - added.length} already there, ${rejected.length} failed`,
  ]);
}

export function addAttachCommand(program: Command): void {
  program
    .command('attach')
    .description('add PDFs to projects, and wait until they can be searched')
    .argument('[project-id]')
    .argument('[pdf...]')
    .addOption(
      new Option('--folder <dir>', 'a folder with one subfolder for each project id').conflicts(
        'title',
      ),
    )
    .addOption(
      new Option('--type <type>', 'default: from the file name').choices(documentType.options),
    )
    .option('--issued <date>', 'the date of issue, like 2027-03-23 (default: today)', parseDate)
    .option('--title <text>', 'default: from the file name')
    .addOption(jsonOption())
    .action(async (projectId: string | undefined, files: string[], options: AttachOptions) => {
      const report = await attach(projectId, files, options);
      print(report, options);
      if (report.rejected.length > 0) process.exitCode = 1;
    });
}
