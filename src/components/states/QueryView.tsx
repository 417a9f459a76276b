import type { ReactNode } from 'react';

import { useIsOffline } from '../OfflineContext';
import { ErrorState, OfflineState } from './EmptyState';
import { SkeletonList } from './Skeleton';

const ACCESS_LOST_STATUSES = [403, 404];

export interface RequestError {
  /** Text for the user. */
  message?: string;
  status?: number;
}

/** The part of an RTK Query result that selects a screen's state. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: RequestError;
  isFetching: boolean;
  refetch: () => unknown;
}

interface MissingDataStateProps {
  error?: RequestError;
  onRetry: () => unknown;
  skeleton?: ReactNode;
  isCompact?: boolean;
}

/** The loading, offline or error state of a request that has no data. */
export function MissingDataState({
  error,
  onRetry,
  skeleton = <SkeletonList />,
  isCompact,
}: MissingDataStateProps) {
  const isOffline = useIsOffline();
  if (!error) return skeleton;
  if (isOffline)
    return <OfflineState onRetry={onRetry} isCompact={isCompact} />;
  return (
    <ErrorState
      message={error.message}
      onRetry={onRetry}
      isCompact={isCompact}
    />
  );
}

/** Returns the cached data, even after a failed refetch, unless the server has withdrawn access to it. */
export function getVisibleData<Data>({
  currentData,
  error,
}: QueryState<Data>): Data | undefined {
  const status = error?.status;
  return status !== undefined && ACCESS_LOST_STATUSES.includes(status)
    ? undefined
    : currentData;
}

interface QueryViewProps<Data> extends Pick<
  MissingDataStateProps,
  'skeleton' | 'isCompact'
> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({
  query,
  children,
  ...props
}: QueryViewProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <MissingDataState
      error={query.isFetching ? undefined : query.error}
      onRetry={query.refetch}
      {...props}
    />
  );
}
