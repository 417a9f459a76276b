import { useCallback, useEffect, useRef, useState } from 'react';

import { useDevice, type GpsFixResult } from '@/device';

/** After this time, the user may have moved too far for the fix to count. */
export const MAX_FIX_AGE_MS = 45_000;

interface FixRequest {
  result: Promise<GpsFixResult>;
  startedAtMs: number;
}

/** Starts to acquire a fix on mount, so that it is ready when the user is. */
export function useGpsFix() {
  const { location } = useDevice();
  const requestRef = useRef<FixRequest>(null);
  const [result, setResult] = useState<GpsFixResult | null>(null);

  const requestFix = useCallback(() => {
    const request = {
      result: location.getCurrentFix(),
      startedAtMs: Date.now(),
    };
    requestRef.current = request;
    void request.result.then(setResult);
    return request.result;
  }, [location]);

  useEffect(() => {
    void requestFix();
  }, [requestFix]);

  function refreshFix(): Promise<GpsFixResult> {
    setResult(null);
    return requestFix();
  }

  /** Joins the latest request, unless it is older than MAX_FIX_AGE_MS. */
  function getRecentFix(): Promise<GpsFixResult> {
    const request = requestRef.current;
    return request && Date.now() - request.startedAtMs <= MAX_FIX_AGE_MS
      ? request.result
      : refreshFix();
  }

  /** `result` is null while a fix is being acquired. */
  return { result, getRecentFix, refreshFix };
}
