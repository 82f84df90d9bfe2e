import { createApi } from '@reduxjs/toolkit/query/react';
import { get, toFailure } from '../services/api';

const baseQuery = ({ url, params }) =>
  get(url, params).then(
    (data) => ({ data }),
    (error) => ({ error: toFailure(error) }),
  );

/** Answers that are shown and not stored: prices and searches. */
export const lookups = createApi({
  reducerPath: 'lookups',
  baseQuery,
  endpoints: (build) => ({
    quote: build.query({ query: (params) => ({ url: '/quote', params }) }),
    search: build.query({
      query: ({ url, ...params }) => ({ url, params }),
      transformResponse: ({ items }) => items,
    }),
  }),
});

export const { useQuoteQuery, useSearchQuery } = lookups;
