import type { IncomingFrames } from '@/services/socket/frames';
import type { SocketClient } from '@/services/socket/socketClient';

import { useEmitter } from './useEmitter';
import { useServices } from './useServices';

export function useSocketFrame<Type extends keyof IncomingFrames>(
  type: Type,
  listener: (data: IncomingFrames[Type]) => void,
): void {
  useEmitter(useServices().socket.frameReceived, (frame) => {
    if (frame.type === type) {
      listener(frame.data as IncomingFrames[Type]);
    }
  });
}

/** Calls `listener` whenever frames may have been missed. */
export function useSocketResync(listener: () => void): void {
  useEmitter(useServices().socket.resyncRequired, listener);
}

export function useSendFrame(): SocketClient['send'] {
  return useServices().socket.send;
}
