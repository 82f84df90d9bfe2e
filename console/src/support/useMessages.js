import { applicationPath, PACE, useList } from '../api/queries.js';

export const messagesPath = (applicationId) => `${applicationPath(applicationId)}/messages`;

export const useMessages = (applicationId, pace = PACE.list) =>
  useList(messagesPath(applicationId), { pace });
