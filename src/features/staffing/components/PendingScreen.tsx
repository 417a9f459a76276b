import type { ReactNode } from 'react';

import {
  MissingDataState,
  Screen,
  StackHeader,
  type QueryState,
} from '@/components';

interface PendingScreenProps {
  title: string;
  /** The requests whose data the screen needs. */
  queries: QueryState<unknown>[];
  skeleton?: ReactNode;
}

/** The loading, offline or error state of a screen whose footer depends on its data. */
export function PendingScreen({
  title,
  queries,
  skeleton,
}: PendingScreenProps) {
  const failedQueries = queries.filter(
    ({ error, isFetching }) => error && !isFetching,
  );
  return (
    <Screen header={<StackHeader title={title} />}>
      <MissingDataState
        skeleton={skeleton}
        error={failedQueries[0]?.error}
        onRetry={() => failedQueries.forEach(({ refetch }) => refetch())}
      />
    </Screen>
  );
}
