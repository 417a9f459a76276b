import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components';
import { matchesSearch } from '@/features/roster/rosterEntries';
import { useSearchText } from '@/hooks/useSearchText';

import type { TeamMember } from './team';

const SEARCH_FROM_MEMBER_COUNT = 9;

/** Returns the members that match `searchField`, which is null while there are only a few. */
export function useMemberSearch(members: readonly TeamMember[]) {
  const { t } = useTranslation('tracking');
  const { q, fieldProps } = useSearchText();
  const isSearchable =
    members.length >= SEARCH_FROM_MEMBER_COUNT || fieldProps.value !== '';
  return {
    matches: members.filter((member) => matchesSearch(member, q)),
    searchField: isSearchable ? (
      <SearchField placeholder={t('liveMap.search')} {...fieldProps} />
    ) : null,
  };
}
