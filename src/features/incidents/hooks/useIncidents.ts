import { usePagedList } from '@/hooks/usePagedList';
import { api, type Incident } from '@/services/api/generated';

export function useIncidents(status: Incident['status']) {
  return usePagedList(api.endpoints.listIncidents, { status });
}
