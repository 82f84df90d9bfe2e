import Button from './Button.jsx';
import { ErrorNotice } from './Notice.jsx';

/** Draws a query's data, or its loading or error state. Data outlasts a failed refresh. */
export default function Loaded({ query, empty, children }) {
  const { data, error } = query;
  // The header already says when the server is away or the sign-in has ended.
  const isNews = !data || (error?.code !== 'offline' && error?.status !== 401);
  return (
    <>
      {isNews && (
        <ErrorNotice
          error={error}
          action={<Button onClick={() => query.refetch()}>Try again</Button>}
        />
      )}
      {!data && !error && (
        <div className="loading" role="status">
          Loading…
        </div>
      )}
      {data && (empty && data.length === 0 ? empty : children(data))}
      {query.hasNextPage && (
        <div className="row centre">
          <Button busy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
            Show more
          </Button>
        </div>
      )}
    </>
  );
}
