import { useEffect, useState } from 'react';
import { useSearchQuery } from '../store/lookups';

const TYPING_PAUSE = 200;

/** Searches a list on the server once typing pauses. Gives `{ items, loading, failed }`. */
export default function useSearch(url, query, { skip = false } = {}) {
  const [settled, setSettled] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(query), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [query]);
  const q = settled.trim() || undefined;
  const { currentData, isFetching, isError } = useSearchQuery(
    { url, q },
    { skip: skip || (query.trim() !== '' && !q) },
  );
  // Results for earlier letters would invite a tap on the wrong row.
  const items = settled === query ? currentData : undefined;
  return {
    items: items ?? [],
    loading: !skip && (isFetching || settled !== query),
    failed: isError,
  };
}
