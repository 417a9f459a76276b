import { usePagedList } from '@/hooks/usePagedList';
import { api } from '@/services/api/generated';

export function useCertifications(userId: string) {
  return usePagedList(api.endpoints.listCertifications, { userId });
}

export function useDocuments(userId: string) {
  return usePagedList(api.endpoints.listDocuments, { userId });
}

export function usePendingCertifications() {
  return usePagedList(api.endpoints.listCertifications, {
    reviewStatus: 'pending',
  });
}

export function useLapsingCertifications() {
  return usePagedList(api.endpoints.listLapsingCertifications, {});
}

/** The number of loaded rows, with a plus sign when the server has more. */
export function formatLoadedCount(list: {
  items: readonly unknown[];
  hasMore: boolean;
}): string {
  return `${list.items.length}${list.hasMore ? '+' : ''}`;
}
