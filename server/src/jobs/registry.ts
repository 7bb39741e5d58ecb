import { analyzeJob } from '../database/analyze';
import { indexDocumentJob, reindexDocumentJob } from '../documents/index-job';
import { ocrJob } from '../documents/ocr-job';
import { importJob } from '../intake/import-job';
import { notifyJob } from '../notifications/notify-job';
import type { Job } from './job';

export const jobs: Job[] = [
  analyzeJob,
  importJob,
  indexDocumentJob,
  reindexDocumentJob,
  ocrJob,
  notifyJob,
];
