import { addMonths, isActive, requestChange } from '@arrival-card/core';
import { createSelector } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

export const ruleContext = (application, now) => ({
  now,
  rules: application.rules,
  newId: randomUUID,
});

export const selectApplication = (state, id) => state.applications[id];

export const selectOutbox = createSelector([(state) => state.outbox], (outbox) =>
  Object.values(outbox).sort((a, b) => a.order - b.order),
);

/** An application's requests that the server does not have: waiting, or refused. */
export const selectUnsentChanges = createSelector(
  [selectApplication, selectOutbox],
  (application, outbox) =>
    outbox.filter(
      ({ id, type, applicationId }) =>
        type === 'change' &&
        applicationId === application?.id &&
        !application.changes.some((change) => change.id === id),
    ),
);

/** The saved details plus what is queued: what forms prefill from and compare with. */
export const selectExpected = createSelector(
  [selectApplication, selectUnsentChanges],
  (application, unsent) =>
    unsent
      .filter(({ failure }) => !failure?.refused)
      .reduce((expected, { body, createdAt }) => {
        try {
          return requestChange(expected, body, ruleContext(expected, createdAt));
        } catch {
          // The server will refuse it too, and say why.
          return expected;
        }
      }, application),
);

export const selectUnreadCount = (state, id) => state.unread[id]?.length ?? 0;

/** One alert a person, six months before the latest passport that we know of expires. */
export const selectExpiryAlerts = createSelector(
  [(state) => state.applications],
  (applications) => {
    const people = new Map();
    for (const traveller of Object.values(applications)
      .filter(isActive)
      .flatMap(({ travellers }) => travellers)) {
      const { givenNames, surname, birthDate, nationality, passportExpiry } = traveller;
      const person = [givenNames, surname, birthDate, nationality].join();
      if (!(people.get(person)?.passportExpiry >= passportExpiry)) people.set(person, traveller);
    }
    return [...people.values()].map((traveller) => ({
      traveller,
      date: addMonths(traveller.passportExpiry, -6),
    }));
  },
);
