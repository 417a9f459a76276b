import type { DescriptorStore } from '@/services/session/descriptorStore';

import { useServices } from './useServices';

/** The descriptor of the last successful face check, for comparisons while offline. */
export function useLocalDescriptor(): DescriptorStore {
  return useServices().localDescriptor;
}
