import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a constant identity that calls the latest `callback`, for a memoized row. */
export function useStableCallback<Value>(callback: (value: Value) => void): (value: Value) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((value) => callbackRef.current(value), []);
}
