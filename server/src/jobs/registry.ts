import { analyzeJob } from '../database/analyze';
import { indexDocumentJob } from '../documents/index-job';
import { notifyJob } from '../notifications/notify-job';
import type { Job } from './job';

export const jobs: Job[] = [analyzeJob, indexDocumentJob, notifyJob];
