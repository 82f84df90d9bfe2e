import { createAction, createSlice } from '@reduxjs/toolkit';

/** Replaces every stored collection: with what the phone holds at start, or with nothing. */
export const restored = createAction('restored');

// Every stored slice is a map from id to record, which is what lets one saga save them all.
const collection = (name, initialState = {}) =>
  createSlice({
    name,
    initialState,
    reducers: {
      put: (state, { payload }) => ({ ...state, ...payload }),
      patch: (state, { payload: { id, ...values } }) =>
        id in state ? { ...state, [id]: { ...state[id], ...values } } : state,
      remove(state, { payload: id }) {
        const { [id]: removed, ...rest } = state;
        return rest;
      },
    },
    extraReducers: (builder) =>
      builder.addCase(restored, (_, { payload }) => ({ ...initialState, ...payload[name] })),
  });

export const STORED = {
  /** Applications before payment. They never leave the phone until it is approved. */
  drafts: collection('drafts'),
  /** Paid applications, as the server last gave them. */
  applications: collection('applications'),
  /** Requests and messages that the server has not accepted yet. */
  outbox: collection('outbox'),
  /** Half-made edits and unsent text. */
  edits: collection('edits'),
  /** Each application's messages. */
  threads: collection('threads'),
  /** The ids of each application's replies that have not been seen. */
  unread: collection('unread'),
  settings: collection('settings', { language: null, notifications: true, expiryAlerts: true }),
  /** The event cursor, the push token, and the profile that the server was last given. */
  device: collection('device'),
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    ready: false,
    startFailed: false,
    stuck: false,
    online: true,
    saveFailed: false,
    unreadable: 0,
    storedCards: [],
    watching: null,
    sending: null,
    syncError: null,
  },
  reducers: {
    set(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const drafts = STORED.drafts.actions;
export const applications = STORED.applications.actions;
export const outbox = STORED.outbox.actions;
export const edits = STORED.edits.actions;
export const threads = STORED.threads.actions;
export const unread = STORED.unread.actions;
export const settings = STORED.settings.actions;
export const device = STORED.device.actions;
export const session = sessionSlice.actions;

export const syncRequested = createAction('syncRequested');
export const saved = createAction('saved');
