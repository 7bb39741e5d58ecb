import { Counter, Gauge, Histogram, Registry } from 'prom-client';

/** Every label takes its values from the code, never from a request. */
export interface Metrics {
  registry: Registry;
  requests: Histogram<'method' | 'route' | 'status'>;
  jobs: Histogram<'job' | 'outcome'>;
  pushOutcomes: Counter<'service' | 'outcome'>;
  sockets: Gauge;
  droppedSockets: Counter;
  databaseUp: Gauge;
  queuedJobs: Gauge<'job' | 'state'>;
  longestWait: Gauge<'job'>;
  pushes: Gauge<'state'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const named = <Label extends string>(name: string, help: string, ...labelNames: Label[]) => ({
    name: `leads_${name}`,
    help,
    labelNames,
    registers: [registry],
  });
  return {
    registry,
    requests: new Histogram(
      named('request_seconds', 'Requests by route template', 'method', 'route', 'status'),
    ),
    jobs: new Histogram({
      ...named('job_seconds', 'Attempts at jobs', 'job', 'outcome'),
      buckets: [0.1, 1, 10, 60, 600, 3600],
    }),
    pushOutcomes: new Counter(
      named('push_outcomes_total', 'Answers to pushes sent', 'service', 'outcome'),
    ),
    sockets: new Gauge(named('sockets', 'Signed-in sockets')),
    droppedSockets: new Counter(named('dropped_sockets_total', 'Sockets that stopped reading')),
    databaseUp: new Gauge(named('database_up', 'Whether the database answered this scrape')),
    queuedJobs: new Gauge(named('queued_jobs', 'Jobs of the whole installation', 'job', 'state')),
    longestWait: new Gauge(named('longest_wait_seconds', 'Wait of the oldest due job', 'job')),
    pushes: new Gauge(named('pushes', 'Pushes of the whole installation', 'state')),
  };
}
