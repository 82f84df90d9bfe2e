import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life that calls the latest `callback`, so that memo holds. */
export default function useStableCallback(callback) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
