import { analyzeJob } from '../database/analyze';
import type { Job } from './job';

export const jobs: Job[] = [analyzeJob];
