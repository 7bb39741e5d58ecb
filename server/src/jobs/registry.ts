import { linkMailJob } from '../accounts/link-mail';
import { analyzeJob } from '../database/analyze';
import { indexDocumentJob, reindexDocumentJob } from '../documents/index-job';
import { ocrJob } from '../documents/ocr-job';
import { importJob } from '../intake/import-job';
import { notifyJob } from '../notifications/notify-job';
import { applyStandingJob } from '../standing/apply-job';
import { remindJob } from '../standing/remind-job';
import { clearFilesJob } from '../upkeep/clear-files-job';
import { clearRowsJob } from '../upkeep/clear-rows-job';
import type { Job } from './job';

export const jobs: Job[] = [
  analyzeJob,
  clearRowsJob,
  clearFilesJob,
  linkMailJob,
  importJob,
  indexDocumentJob,
  reindexDocumentJob,
  ocrJob,
  notifyJob,
  applyStandingJob,
  remindJob,
];
