import { useEffect, useMemo } from 'react';
import { useStored } from '../session/stored.js';
import { acceptTicked, observe, tick } from './seen.js';

/** Stands between live refresh and filing: `refusal` is set until every change is ticked off. */
export function useGuard(application) {
  const [stored, store] = useStored(`seen.${application.id}`);
  const seen = useMemo(() => observe(stored, application), [stored, application]);
  useEffect(() => {
    if (seen !== stored) store(seen);
  }, [seen, stored, store]);

  const items = seen?.unchecked ?? [];
  return {
    items,
    refusal: items.length > 0 ? 'Tick off what changed first.' : null,
    valuesSince: (travellerId) => seen?.travellers[travellerId]?.since,
    tick: (key, ticked) => store(tick(seen, key, ticked)),
    accept: () => store(acceptTicked(seen)),
  };
}
