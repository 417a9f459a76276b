import type { ComponentType, Ref } from 'react';

import type { PermissionStatus } from './types';

/** An upright image in row-major order, with 4 bytes per pixel. */
export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface CameraHandle {
  /** Captures an unmirrored frame in memory. Call it only after `onReady`. */
  captureFrame(): Promise<RgbaImage>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  onReady(): void;
  onError(error: Error): void;
}

export interface FrontCamera {
  /** Reads the permission without a prompt. */
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt, unless the system already has a final answer. */
  requestPermission(): Promise<PermissionStatus>;
  /** The live preview. It fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
