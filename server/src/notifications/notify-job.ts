import { min } from 'date-fns/min';
import type { Context } from '../context';
import type { Job } from '../jobs/job';
import { matchAlerts } from '../saved-searches/matcher';
import { emptyOutbox } from './empty-outbox';
import { checkReceipts, sendPushes } from './pushes';
import { pushSenders } from './senders';

async function deliver(context: Context, stopping: AbortSignal): Promise<void> {
  const quietEnds = await emptyOutbox(context, stopping);
  if (quietEnds.length > 0) {
    const inSeconds = Math.ceil((min(quietEnds).getTime() - context.clock.now().getTime()) / 1000);
    await context.transaction((tx) => tx.enqueue(notifyJob, {}, { inSeconds }));
  }
  const senders = await pushSenders(context);
  await sendPushes(context, senders, stopping);
  await checkReceipts(context, senders);
}

/** Enqueued by whatever has something to tell, and each minute for whatever was left over. */
export const notifyJob: Job = {
  name: 'notify',
  cron: '* * * * *',
  async run(context, _payload, stopping) {
    // A fault in one user's alert must not silence everybody's shares and follows.
    await matchAlerts(context, stopping).finally(() => deliver(context, stopping));
  },
};
