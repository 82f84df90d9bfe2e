import { MINUTE } from '@arrival-card/core';
import { useEffect, useEffectEvent } from 'react';
import { serverNow } from '../api/connection.js';
import { useApplicationAction } from '../api/queries.js';

const ACTIVITY = ['pointerdown', 'keydown'];

/** Renews the operator's hold when they click or type. An open tab alone holds nothing. */
export function useKeepHold({ id, hold }, isMine) {
  const renew = useApplicationAction(id, 'claim');
  const onActivity = useEffectEvent(() => {
    if (!renew.isPending && serverNow() - Date.parse(hold.activeAt) > MINUTE) renew.mutate({});
  });

  useEffect(() => {
    if (!isMine) return undefined;
    const listening = new AbortController();
    for (const type of ACTIVITY) {
      document.addEventListener(type, () => onActivity(), { signal: listening.signal });
    }
    return () => listening.abort();
  }, [isMine]);
}
