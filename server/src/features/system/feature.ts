import { ApiError, APP_URL_SCHEME, endpoints, openAppEndpoint, type Output } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Feature } from '#infrastructure/feature';
import { defineRawRoute, defineRoute } from '#infrastructure/http/route';
import { defineJobHandler } from '#infrastructure/jobs/job';
import { compileTemplate } from '#infrastructure/templates';

import { deleteExpiredRows, deleteExpiredRowsJob } from './delete-expired-rows';

const renderOpenAppPage = compileTemplate<{ appUrl: string }>('open-app');

/** The readiness check. It ignores SMTP, Redis and storage, because most requests work without them. */
async function getHealth({ database }: ServiceContext): Promise<Output<'getHealth'>> {
  await database.executeStatement(sql`SELECT 1`).catch(() => {
    throw new ApiError('service_unavailable', 'The server can’t reach its database.');
  });
  return { status: 'ok' };
}

export const systemFeature: Feature = {
  routes: [
    defineRoute(endpoints.getHealth, getHealth),
    defineRawRoute(openAppEndpoint, (_context, { workspaceId, path }, { response }) => {
      const appUrl = `${APP_URL_SCHEME}://open/${workspaceId}?path=${encodeURIComponent(path)}`;
      response.send(renderOpenAppPage({ appUrl }));
    }),
  ],
  jobHandlers: [defineJobHandler(deleteExpiredRowsJob, deleteExpiredRows)],
};
