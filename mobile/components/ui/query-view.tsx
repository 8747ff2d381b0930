import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { classifyFailure, getErrorMessage } from '@/lib/errors';
import { useIsOnline } from '@/stores/connection-store';

import { Button } from './button';
import { navigateBack } from './headers';
import { Notice } from './notice';
import { RowsSkeleton } from './skeleton';
import { StateMessage } from './state-message';

export interface QueryState<TData> {
  data: TData | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<TData> {
  query: QueryState<TData>;
  skeleton?: ReactNode;
  children: (data: TData) => ReactNode;
}

/** The one way to render a read: first load, failure, lost access, and cached content after a failed refresh. */
export function QueryView<TData>({ query, skeleton, children }: QueryViewProps<TData>): ReactNode {
  const isOnline = useIsOnline();
  const { data, error, refetch } = query;
  const failureKind = error ? classifyFailure(error) : undefined;

  if (failureKind === 'inaccessible') return <NoAccessMessage description={getErrorMessage(error)} />;
  if (data !== undefined) {
    return (
      <>
        {failureKind && isOnline && (
          <View className="px-4 pb-3">
            <Notice
              tone="warning"
              message="Couldn’t refresh. This may be out of date."
              action={{ label: 'Retry', onPress: refetch }}
            />
          </View>
        )}
        {children(data)}
      </>
    );
  }
  if (failureKind) {
    const isOffline = failureKind === 'offline';
    return (
      <FailureScrollView>
        <StateMessage
          icon={isOffline ? 'cloud-off' : 'error-outline'}
          tone={isOffline ? 'warning' : 'danger'}
          title={isOffline ? 'No connection' : 'Couldn’t load this'}
          description={getErrorMessage(error)}
        >
          <Button label="Retry" isCompact onPress={refetch} />
        </StateMessage>
      </FailureScrollView>
    );
  }
  return <View className="flex-1 overflow-hidden">{skeleton ?? <RowsSkeleton />}</View>;
}

export function NoAccessMessage({ description }: { description: string }): ReactNode {
  return (
    <FailureScrollView>
      <StateMessage icon="lock-outline" tone="neutral" title="Not available" description={description}>
        <Button label="Go back" variant="secondary" isCompact onPress={navigateBack} />
      </StateMessage>
    </FailureScrollView>
  );
}

/** Keeps the button of a failure within reach when large text makes its message taller than the screen. */
function FailureScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      {children}
    </ScrollView>
  );
}
