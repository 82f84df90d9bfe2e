import { ArrowDown, CalendarClock, Inbox, ListChecks, SearchX } from 'lucide-react';
import { useRef } from 'react';
import { Link, useSearchParams } from 'react-router';
import { useList } from '../api/queries.js';
import Button from '../components/Button.jsx';
import Empty from '../components/Empty.jsx';
import Loaded from '../components/Loaded.jsx';
import PageTitle from '../components/PageTitle.jsx';
import ApplicationTable from './ApplicationTable.jsx';
import SearchBox from './SearchBox.jsx';

const VIEWS = {
  due: {
    label: 'Due now',
    empty: (
      <Empty icon={ListChecks} title="Nothing is due">
        Applications appear here by themselves when their filing window opens.
      </Empty>
    ),
  },
  scheduled: {
    label: 'Scheduled',
    empty: (
      <Empty icon={CalendarClock} title="Nothing is scheduled">
        Applications wait here until their filing window opens.
      </Empty>
    ),
  },
  all: {
    label: 'All',
    empty: (
      <Empty icon={Inbox} title="No applications yet">
        An application appears here as soon as it is paid for.
      </Empty>
    ),
  },
};

const NO_MATCH = (
  <Empty icon={SearchX} title="No application matches">
    Try the reference, a family name, a passport number or an email address.
  </Empty>
);

function DueSection({ title, hint, rows, isCut, aside, ref }) {
  if (rows.length === 0) return null;
  return (
    <section ref={ref} className="stack tight" aria-label={title} tabIndex={-1}>
      <div className="row">
        <h2>
          {title} ({rows.length}
          {isCut && '+'})
        </h2>
        <span className="muted small grow">{hint}</span>
        {aside}
      </div>
      <ApplicationTable label={title} rows={rows} view="due" />
    </section>
  );
}

function DueWork() {
  const queue = useList('/queue');
  const waitingRows = queue.data?.filter(({ waiting }) => waiting);
  const waitingSection = useRef(null);
  return (
    <Loaded query={queue} empty={VIEWS.due.empty}>
      {(rows) => (
        <>
          <DueSection
            title="To file"
            hint="Arrivals within a day first, then Ultra-Express, then by arrival date."
            rows={rows.filter(({ waiting }) => !waiting)}
            isCut={queue.hasNextPage && waitingRows.length === 0}
            aside={
              waitingRows.length > 0 && (
                <Button kind="chip" icon={ArrowDown} onClick={() => waitingSection.current.focus()}>
                  {waitingRows.length} waiting for the traveller
                </Button>
              )
            }
          />
          <DueSection
            title="Waiting for the traveller"
            hint="Each moves back up when the traveller answers or changes something."
            ref={waitingSection}
            rows={waitingRows}
            isCut={queue.hasNextPage}
          />
        </>
      )}
    </Loaded>
  );
}

function Listing({ view, q }) {
  const applications = useList('/applications', { params: { view, q } });
  return (
    <Loaded query={applications} empty={q ? NO_MATCH : VIEWS[view].empty}>
      {(rows) => <ApplicationTable label={VIEWS[view].label} rows={rows} view={view} />}
    </Loaded>
  );
}

export default function QueuePage() {
  const [params, setParams] = useSearchParams();
  const q = params.get('q');
  const view = Object.keys(VIEWS).find((name) => name === params.get('view')) ?? 'due';
  const search = (text) => setParams(text ? { view: 'all', q: text } : {}, { replace: Boolean(q) });

  return (
    <>
      <div className="row">
        <PageTitle>Queue</PageTitle>
        <nav className="segments" aria-label="Views">
          {Object.entries(VIEWS).map(([name, { label }]) => (
            <Link key={name} to={`/?view=${name}`} aria-current={name === view}>
              {label}
            </Link>
          ))}
        </nav>
        <SearchBox query={q ?? ''} onSearch={search} />
      </div>
      {view === 'due' ? <DueWork /> : <Listing view={view} q={q} />}
    </>
  );
}
