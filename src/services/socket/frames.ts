export interface DataChangedFrame {
  tags: string[];
  id?: string | null;
  row?: Record<string, unknown> | null;
}

/**
 * The payload of each frame from the server, by `type`. A feature adds the
 * frames that it handles by augmenting this interface.
 */
export interface IncomingFrames {
  'data.changed': DataChangedFrame;
}

export interface Frame {
  type: string;
  data: unknown;
}
