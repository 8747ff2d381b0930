import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';
import { z } from 'zod';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

const failedJobSchema = z.object({ task_identifier: z.string(), attempts: z.int() });

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger((scope) => (level, message, meta) => {
    const job = failedJobSchema.safeParse(meta?.job).data;
    // The message of a failure quotes the error's own, which can hold an SMTP reply or a row's values.
    if (job && level === 'error') {
      const error = meta?.error ?? meta?.fatalError;
      logger.error({ err: error, job: job.task_identifier, attemptCount: job.attempts }, 'job failed');
    } else {
      logger[LOG_LEVELS[level]]({ job: scope.taskIdentifier }, message);
    }
  });
}
