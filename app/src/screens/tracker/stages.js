import { isActive, needsFiling } from '@arrival-card/core';

const PATH = ['received', 'scheduled', 'filing', 'completed'];
const ENDINGS = ['cancelled', 'failed', 'refunded'];

function currentStage(application) {
  if (!needsFiling(application)) return PATH.length;
  return PATH.indexOf(application.scheduledFilingAt ? 'scheduled' : 'filing');
}

/**
 * The timeline as `{ kind, state, event? }`. A date change or a correction can send an application
 * back a stage, so each stage shows its latest event, and only once it has been reached.
 */
export function timelineStages(application) {
  const latest = (kind) => application.timeline.filter((event) => event.kind === kind).pop();
  if (!isActive(application)) {
    return [...PATH, ...ENDINGS].filter(latest).map((kind) => ({
      kind,
      event: latest(kind),
      state: kind === 'cancelled' || kind === 'failed' ? 'stopped' : 'done',
    }));
  }
  const current = currentStage(application);
  return PATH.map((kind, index) => ({
    kind,
    state: index < current ? 'done' : index === current ? 'current' : 'ahead',
    event: index <= current ? latest(kind) : undefined,
  })).filter(({ kind, event }) => kind !== 'scheduled' || event);
}
