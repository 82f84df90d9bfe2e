import { useRef, useState } from 'react';
import { useStore } from 'react-redux';

/** Runs a saga from a screen. `run` gives `{ value }`, `{ error }`, or null for a double tap. */
export default function useTask(saga) {
  const store = useStore();
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, error: null });

  async function run(...args) {
    if (running.current) return null;
    running.current = true;
    setState({ busy: true, error: null });
    const outcome = await store.attempt(saga, ...args);
    running.current = false;
    setState({ busy: false, error: outcome.error ?? null });
    return outcome;
  }

  return { ...state, run, clear: () => setState({ busy: false, error: null }) };
}
