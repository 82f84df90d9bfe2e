import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { session, syncRequested } from '../store/slices';

/** While the screen is in front, its application is refreshed every few seconds. */
export default function useWatching(id, { thread = false } = {}) {
  const dispatch = useDispatch();
  const store = useStore();
  useFocusEffect(
    useCallback(() => {
      const watching = { id, thread };
      dispatch(session.set({ watching }));
      dispatch(syncRequested());
      return () => {
        // The next screen may have taken over already.
        if (store.getState().session.watching === watching)
          dispatch(session.set({ watching: null }));
      };
    }, [dispatch, store, id, thread]),
  );
}
