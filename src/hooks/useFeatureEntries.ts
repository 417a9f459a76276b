import { createContext, useContext, useMemo } from 'react';

import type {
  FeatureDefinition,
  FeatureEntries,
} from '@/features/featureDefinition';
import { hasPermission } from '@/services/session/permissions';

import { useCurrentUser } from './useSession';

/** A context, so that Home and More can read the list that contains them. */
export const FeaturesContext = createContext<readonly FeatureDefinition[]>([]);

function getOrder(entry: FeatureEntries[keyof FeatureEntries]): number {
  return 'order' in entry ? entry.order : 0;
}

/** The entries of one kind that the user's permissions allow, sorted by `order`. */
export function useFeatureEntries<Key extends keyof FeatureEntries>(
  key: Key,
): FeatureEntries[Key][] {
  const features = useContext(FeaturesContext);
  const { permissions } = useCurrentUser();
  return useMemo(
    () =>
      features
        .flatMap(
          (feature): readonly FeatureEntries[Key][] => feature[key] ?? [],
        )
        .filter((entry) => hasPermission(permissions, entry.permission))
        .sort((first, second) => getOrder(first) - getOrder(second)),
    [features, key, permissions],
  );
}
