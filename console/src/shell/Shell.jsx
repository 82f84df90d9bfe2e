import { useMutation } from '@tanstack/react-query';
import { Link, NavLink, Outlet, ScrollRestoration, useMatch } from 'react-router';
import { post } from '../api/client.js';
import { useConnection } from '../api/connection.js';
import { PACE, useInbox, useProblems } from '../api/queries.js';
import Button from '../components/Button.jsx';
import Notice, { ErrorNotice } from '../components/Notice.jsx';
import { useOperator } from '../session/operator.js';
import { forgetEverything } from '../session/stored.js';
import { count } from '../text/format.js';
import Brand from './Brand.jsx';

function Badge({ number, isCut, meaning }) {
  if (!number) return null;
  return (
    <span className="badge">
      {number}
      {isCut && '+'}
      <span className="unseen"> {meaning}</span>
    </span>
  );
}

export default function Shell() {
  const operator = useOperator();
  const { offline } = useConnection();
  const inbox = useInbox(PACE.header);
  const failing = useProblems(PACE.header).data?.length;
  const isOnProblems = useMatch('/problems');
  const signOut = useMutation({
    mutationFn: () => post('/logout'),
    onSuccess() {
      forgetEverything();
      // Loading afresh drops every traveller's details from memory.
      window.location.assign(import.meta.env.BASE_URL);
    },
  });

  return (
    <>
      <header className="top-bar">
        <Brand />
        <nav aria-label="Console">
          <NavLink to="/">Queue</NavLink>
          <NavLink to="/support">
            Support
            <Badge
              number={inbox.data?.filter(({ unanswered }) => unanswered).length}
              isCut={inbox.hasNextPage && inbox.data.at(-1).unanswered}
              meaning="unanswered"
            />
          </NavLink>
          <NavLink to="/payments">Payments</NavLink>
          <NavLink to="/problems">
            Problems
            <Badge number={failing} meaning="failing" />
          </NavLink>
        </nav>
        <span className="who">{operator.email}</span>
        <Button kind="on-dark" busy={signOut.isPending} onClick={() => signOut.mutate()}>
          Sign out
        </Button>
      </header>
      <main className="page stack">
        <ErrorNotice error={signOut.error} />
        {failing > 0 && !isOnProblems && (
          <Notice tone="warn" action={<Link to="/problems">See what is failing</Link>}>
            Refunds or emails keep failing: {count(failing, 'problem')}.
          </Notice>
        )}
        <Outlet />
      </main>
      {offline && (
        <Notice id="offline" tone="bad" role="alert">
          <strong>Offline.</strong> What you see may be out of date, so don’t file from it. Trying
          again…
        </Notice>
      )}
      <ScrollRestoration />
    </>
  );
}
