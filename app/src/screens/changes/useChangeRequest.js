import { requestChange, thaiDate } from '@arrival-card/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useForm from '../../hooks/useForm';
import { useNow } from '../../hooks/useNow';
import useTask from '../../hooks/useTask';
import { submitChange } from '../../store/sagas/outbox';
import { ruleContext, selectExpected } from '../../store/selectors';
import { edits, outbox } from '../../store/slices';
import { composeRequest, READY_EDITS, refusedEdit, savedValues, tidyEdit } from './composeRequest';

export const editKey = ({ id, kind, travellerId, mode, part, mends }) =>
  [id, kind, travellerId, mode, part, mends].filter(Boolean).join(':');

/** What the server will make of a request, by the code that it runs; or its refusal. */
function tryRequest(application, request, context) {
  try {
    return { next: requestChange(application, { ...request, id: context.newId() }, context) };
  } catch (refusal) {
    return { refusal };
  }
}

/**
 * A change form's state. `target` is its route's `{ id, kind, travellerId?, mode?, part?, mends? }`:
 * `mode` is add, remove, delay or landing, `part` narrows the form, and `mends` is a refused request in the outbox.
 */
export default function useChangeRequest(target) {
  const dispatch = useDispatch();
  const now = useNow();
  const submission = useTask(submitChange);
  const [submitted, setSubmitted] = useState(null);
  const [newTravellerId] = useState(randomUUID);
  // While its own request is in the outbox, the form must not compare with it.
  const expected = useSelector(
    (state) => selectExpected(state, target.id),
    (a, b) => submission.busy || a === b,
  );
  const key = editKey(target);
  const stored = useSelector((state) => state.edits[key]);
  const mended = useSelector((state) => state.outbox[target.mends]);
  const edit =
    (submission.busy && submitted) ||
    (stored ?? (mended ? refusedEdit(mended.body) : (READY_EDITS[target.mode]?.(expected) ?? {})));
  const saved = savedValues(expected, target, newTravellerId);
  const context = ruleContext(expected, now);
  const { values, errors, before, after, request } = composeRequest(expected, target, {
    saved,
    edit,
    today: thaiDate(now),
  });

  function store(next) {
    // What is typed now could not join the request that is on its way.
    if (submission.busy) return;
    const touched = tidyEdit(expected, saved, next);
    if (submission.error) submission.clear();
    dispatch(
      Object.keys(touched).length > 0 || mended ? edits.put({ [key]: touched }) : edits.remove(key),
    );
  }

  const form = useForm({
    values,
    errors: { ...submission.error?.fields, ...errors },
    showErrors: Boolean(mended),
    changed: target.mode
      ? []
      : Object.keys(edit).filter(
          (field) =>
            field in after || Object.keys(errors).some((path) => path.split('.')[0] === field),
        ),
    onChange: (patch) => store({ ...edit, ...patch }),
    onReset: (field) => store({ ...edit, [field]: undefined }),
  });
  const differs = Object.keys(request.payload).length > 0;
  const { next, refusal } = differs ? tryRequest(expected, request, context) : {};

  async function submit() {
    if (!form.validate() || !next) return false;
    const { travellerId, affects } = next.changes[next.changes.length - 1];
    setSubmitted(edit);
    const sending = submission.run(target.id, request, { travellerId, before, after, affects });
    // The outbox has it now. Left behind by a killed app, it would be proposed again later.
    dispatch(edits.remove(key));
    const outcome = await sending;
    if (outcome?.error && stored) dispatch(edits.put({ [key]: stored }));
    if (!outcome || outcome.error) return false;
    if (mended) dispatch(outbox.remove(mended.id));
    return true;
  }

  return {
    expected,
    edit,
    form,
    context,
    next,
    difference: { before, after },
    gone: !saved,
    error: submission.error ?? (refusal?.code === 'invalid' ? null : refusal),
    busy: submission.busy,
    // With errors it stays on, so that pressing it leads to them.
    canSubmit:
      differs ||
      (Object.keys(edit).length > 0 && Object.keys(errors).length > 0) ||
      target.mode === 'add',
    submit,
  };
}
