import type { Unsubscribe } from '@/device';

export class Emitter<Args extends unknown[] = []> {
  private readonly listeners = new Set<(...args: Args) => void>();

  /** An arrow function, so that it can be passed to `useSyncExternalStore`. */
  readonly subscribe = (listener: (...args: Args) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(...args: Args): void {
    [...this.listeners].forEach((listener) => listener(...args));
  }
}
