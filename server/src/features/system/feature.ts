import { APP_URL_SCHEME, endpoints, openAppEndpoint, type Output } from '@paraph/api-schema';
import sql from 'sql-template-tag';

import type { ServiceContext } from '#infrastructure/context';
import type { Feature } from '#infrastructure/feature';
import { defineRawRoute, defineRoute } from '#infrastructure/http/route';
import { compileTemplate } from '#infrastructure/templates';

const renderOpenAppPage = compileTemplate<{ appUrl: string }>('open-app');

async function getHealth({ database }: ServiceContext): Promise<Output<'getHealth'>> {
  await database.executeStatement(sql`SELECT 1`);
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
};
