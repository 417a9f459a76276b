import type { Dependencies } from '@/device';

import { Tracker } from './tracker';

const trackersByDependencies = new WeakMap<Dependencies, Tracker>();

/** The task and the screens share one tracker, so that their updates are serialized. */
export function getTracker(dependencies: Dependencies): Tracker {
  const tracker =
    trackersByDependencies.get(dependencies) ?? new Tracker(dependencies);
  trackersByDependencies.set(dependencies, tracker);
  return tracker;
}

/** Call at the top level of an entry point: the system unregisters a task that is not defined at launch. */
export function defineTrackingTask(dependencies: Dependencies): void {
  const tracker = getTracker(dependencies);
  dependencies.backgroundLocation.defineTask((fixes) =>
    tracker.handleFixes(fixes),
  );
}
