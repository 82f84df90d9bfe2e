// The indexed columns that follow from a record, so that no list has to read every document.
import { HOUR, isWorkDue, missingDetails, nextDeadline } from '#core';
import { sortable } from '../db/queries.js';

const DRAFT_LIFETIME = HOUR;

/** We asked for what is missing, and the traveller has done nothing since. */
export const isWaiting = ({ asked, application }) =>
  Boolean(asked) && missingDetails(application).length > 0;

export const queueGroup = (waiting, ultra) => `${waiting ? 1 : 0}${ultra ? 0 : 1}`;

export function draftDeadline({ payingWith, application }) {
  return payingWith ? null : Date.parse(application.createdAt) + DRAFT_LIFETIME;
}

function inboxKey({ lastMessageAt, waitingSince }, tieBreak) {
  if (lastMessageAt === null) return null;
  return waitingSince === null
    ? `1${sortable(1e14 - lastMessageAt)}${tieBreak}`
    : `0${sortable(waitingSince)}${tieBreak}`;
}

export function derivedColumns(record, context) {
  const { application } = record;
  const { status, speed, arrivalDate, scheduledFilingAt } = application;
  const serial = sortable(record.serial);
  const paid = status !== 'draft';
  const deadline = paid ? nextDeadline(application, context) : draftDeadline(record);
  return {
    paid: Number(paid),
    deadline: deadline && Math.ceil(deadline),
    queueKey: isWorkDue(application, context)
      ? `${queueGroup(isWaiting(record), speed === 'ultra')}${arrivalDate}${serial}`
      : null,
    scheduleKey: scheduledFilingAt && `${scheduledFilingAt.slice(0, 10)}${serial}`,
    inboxKey: inboxKey(record, serial),
  };
}
