import { QueryClient, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { get, post } from './client.js';

/** Milliseconds between refreshes: of what is being worked on, of lists, and of the header. */
export const PACE = { live: 2000, list: 4000, header: 10_000 };

export const queryClient = new QueryClient({
  defaultOptions: {
    // Polling is the retry. Without `always`, an action taken offline would run at some later time.
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

export const refresh = (path) => queryClient.invalidateQueries({ queryKey: [path] });

/** A paged list that keeps itself fresh. Its `data` is the rows of every page loaded so far. */
export const useList = (path, { params = {}, idField = 'id', pace = PACE.list } = {}) =>
  useInfiniteQuery({
    queryKey: [path, params],
    queryFn: ({ pageParam }) => get(path, { ...params, after: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    // A row can move from one page to the next between two requests.
    select: ({ pages }) => [
      ...new Map(pages.flatMap(({ items }) => items).map((row) => [row[idField], row])).values(),
    ],
    refetchInterval: pace,
  });

export const useInbox = (pace) => useList('/inbox', { idField: 'applicationId', pace });

export const useProblems = (pace) => useList('/problems', { pace });

export const applicationPath = (id) => `/applications/${id}`;

export const useApplication = (id) =>
  useQuery({
    queryKey: [applicationPath(id)],
    queryFn: () => get(applicationPath(id)),
    refetchInterval: PACE.live,
    // The operator is often in the government site's tab when a traveller corrects something.
    refetchIntervalInBackground: true,
    gcTime: 0,
  });

/** Posts `action` to an application, and shows the application that results. */
export function useApplicationAction(id, action, send = post) {
  const path = applicationPath(id);
  return useMutation({
    // One at a time, so that renewing a hold can never overtake its release.
    scope: { id },
    mutationFn: (body) => send(`${path}/${action}`, body),
    async onSuccess(application) {
      await queryClient.cancelQueries({ queryKey: [path] });
      queryClient.setQueryData([path], application);
      queryClient.removeQueries({ queryKey: ['/queue'], type: 'inactive' });
    },
    onError: () => void refresh(path),
  });
}
