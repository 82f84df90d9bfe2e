import { useMemo } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { now } from '../services/clock';
import { newDraft } from '../store/draft';
import { drafts } from '../store/slices';
import useFocusedSelector from './useFocusedSelector';

/** A draft and a way to change it. A new one is stored at its first change, so none is empty. */
export default function useDraft(id) {
  const dispatch = useDispatch();
  const store = useStore();
  const blank = useMemo(() => newDraft(id), [id]);
  const draft = useFocusedSelector((state) => state.drafts[id]) ?? blank;
  function update(values) {
    const latest = store.getState().drafts[id] ?? blank;
    dispatch(drafts.put({ [id]: { ...latest, ...values, updatedAt: now() } }));
  }
  return [draft, update];
}
