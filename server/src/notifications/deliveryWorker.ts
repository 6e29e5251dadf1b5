import type {PushSender} from '@pinnie/contract/pushGateway';
import type {FastifyBaseLogger} from 'fastify';
import {Logger, run, type Task} from 'graphile-worker';
import type pg from 'pg';
import {emailDueNotifications, type EmailDependencies} from './emailDelivery';
import {pushPendingNotifications} from './pushDelivery';

/**
 * Runs `task` for each job named `taskName`, at start-up, and once a minute. Pending work is
 * recorded on the notification rows, so the extra runs finish what a crash or an outage left.
 */
async function startRunner(pool: pg.Pool, log: FastifyBaseLogger, taskName: string, task: Task) {
  const runner = await run({
    // The queue needs pg's default type parsers, so it cannot share `pool`.
    connectionString: pool.options.connectionString,
    maxPoolSize: 2,
    taskList: {[taskName]: task},
    crontab: `* * * * * ${taskName} ?max=1`,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => log[level === 'error' ? 'error' : 'debug'](message),
    ),
  });
  await runner.addJob(taskName, {});
  return runner;
}

/** Starts separate runners for push and email, so a slow mail server never delays a push. */
export async function startDeliveryWorker(
  pool: pg.Pool,
  dependencies: EmailDependencies & {pushGateway: PushSender},
) {
  const {db, pushGateway, log} = dependencies;
  const runners = await Promise.all([
    startRunner(pool, log, 'pushNotifications', () => pushPendingNotifications(db, pushGateway)),
    startRunner(pool, log, 'emailNotifications', () => emailDueNotifications(dependencies)),
  ]);
  return {stop: () => Promise.all(runners.map(runner => runner.stop()))};
}
