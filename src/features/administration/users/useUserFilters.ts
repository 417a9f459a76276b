import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber, joinDetails } from '@/formatting';
import {
  useGetUserCountsQuery,
  type ListUsersApiArg,
} from '@/services/api/generated';

import { useRolesQuery } from './useOptions';

interface UserFilter {
  value: string;
  name: string;
  count: number | undefined;
  queryArgs: ListUsersApiArg;
}

/** The chips of the Users tab. A filter that matches nobody has no chip, unless it is selected. */
export function useUserFilters() {
  const { t } = useTranslation('administration');
  const counts = useGetUserCountsQuery().data;
  const roles = useRolesQuery().data?.items ?? [];
  const [selectedValue, setSelectedValue] = useState('all');

  const allFilter: UserFilter = {
    value: 'all',
    name: t('users.filters.all'),
    count: counts?.totalCount,
    queryArgs: {},
  };
  const filters: UserFilter[] = [
    allFilter,
    {
      value: 'notSignedIn',
      name: t('users.filters.notSignedIn'),
      count: counts?.notSignedInCount,
      queryArgs: { hasSignedIn: false },
    },
    ...[...roles]
      .sort((first, second) => second.userCount - first.userCount)
      .map(({ id, name, userCount }) => ({
        value: id,
        name,
        count: userCount,
        queryArgs: { roleId: id },
      })),
    {
      value: 'deactivated',
      name: t('status.deactivated'),
      count: counts?.deactivatedCount,
      queryArgs: { status: 'deactivated' },
    },
  ];
  // The selected role may have been deleted.
  const selected =
    filters.find(({ value }) => value === selectedValue) ?? allFilter;

  return {
    counts,
    queryArgs: selected.queryArgs,
    isFiltered: selected !== allFilter,
    clearFilter: () => setSelectedValue(allFilter.value),
    chipProps: {
      value: selected.value,
      onChange: setSelectedValue,
      options: filters
        .filter((filter) => filter.count !== 0 || filter === selected)
        .map(({ value, name, count }) => ({
          value,
          label: joinDetails(name, count !== undefined && formatNumber(count)),
        })),
    },
  };
}
