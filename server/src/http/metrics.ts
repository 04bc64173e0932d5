import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { countQueuedTasks } from '../background/queue';
import type { Context } from '../context';

/** Measures `http`, and gives a second server that answers Prometheus, for a port that users cannot reach. */
export function createMetricsServer(http: FastifyInstance, { db, streams }: Context): FastifyInstance {
  const register = new Registry();
  collectDefaultMetrics({ register });

  const requests = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from a request’s arrival to the end of its answer.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.0025, 0.005, 0.01, 0.025, 0.1, 0.25, 1, 5],
    registers: [register],
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'none', status: reply.statusCode };
    requests.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const gauge = (name: string, help: string, read: () => number | Promise<number>): Gauge =>
    new Gauge({
      name,
      help,
      registers: [register],
      async collect(): Promise<void> {
        this.set(await read());
      },
    });
  gauge('event_streams_open', 'Event streams open on this server.', () => streams.count);
  // The other figures matter most just when the database is down.
  gauge('tasks_queued', 'Queued tasks not yet done, across all servers.', () =>
    countQueuedTasks(db).catch(() => NaN),
  );

  const metrics = Fastify({ forceCloseConnections: true });
  metrics.get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
  http.addHook('onClose', () => metrics.close());
  return metrics;
}
