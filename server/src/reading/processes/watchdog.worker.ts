import { workerData } from 'node:worker_threads';
import { WATCHDOG_SIGNAL } from './signals';

// A thread of its own, since the main one hears nothing while it is inside PDFium.

const MAX_BYTES = 1.5 * 1024 ** 3;
const EVERY_MILLISECONDS = 100;
const parent = workerData as number;

setInterval(() => {
  // A small file can unpack to gigabytes, and a page that never ends would outlive a killed server.
  if (process.memoryUsage.rss() > MAX_BYTES || process.ppid !== parent)
    process.kill(process.pid, WATCHDOG_SIGNAL);
}, EVERY_MILLISECONDS);
