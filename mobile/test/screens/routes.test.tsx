import { createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, routeContext } from '../support/render-app';
import { server } from '../support/server';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const routePaths = routeContext
  .keys()
  .filter((filePath) => !filePath.endsWith('_layout.tsx'))
  .map((filePath) => filePath.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

let admin: MemberActor;
beforeAll(async () => {
  admin = await createWorkspace(server);
});

// Each feature's own file tests its routes with content. Here a route has no data, and an id that matches no record.
it.each(routePaths)('renders %s with native styles in an empty workspace', async (routePath) => {
  await renderApp(routePath.startsWith('/sign-in') ? null : admin, routePath.replace(/\[\w+\]/g, UNKNOWN_ID));

  // A route that redirects shows no screen until the next one has opened.
  await waitFor(() => {
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    expect(screen.getAllByTestId('screen').at(-1)).toHaveStyle({ backgroundColor: '#f2f2f7' });
  });
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
