import type { ReactNode } from 'react';

import { StackHeader } from './headers';
import { type QueryState, QueryView } from './query-view';
import { Screen } from './screen';
import { FormSkeleton } from './skeleton';

interface QueryScreenProps<TData> {
  title: string;
  query: QueryState<TData>;
  skeleton?: ReactNode;
  /** Returns a whole screen, usually a `FormScreen`. */
  children: (data: TData) => ReactNode;
}

/** Loads the initial values of a form. The form stays mounted when a later refresh fails, so typed text is kept. */
export function QueryScreen<TData>({
  title,
  query,
  skeleton = <FormSkeleton />,
  children,
}: QueryScreenProps<TData>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen>
      <StackHeader title={title} />
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </Screen>
  );
}
