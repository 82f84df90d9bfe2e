import { MessagesSquare } from 'lucide-react';
import { useParams } from 'react-router';
import { PACE, useApplication, useInbox } from '../api/queries.js';
import Empty from '../components/Empty.jsx';
import Loaded from '../components/Loaded.jsx';
import PageTitle from '../components/PageTitle.jsx';
import ApplicationSummary from './ApplicationSummary.jsx';
import Composer from './Composer.jsx';
import Thread from './Thread.jsx';
import ThreadList from './ThreadList.jsx';

function Conversation({ id }) {
  return (
    <Loaded query={useApplication(id)}>
      {(application) => (
        <>
          <section className="panel conversation" aria-label="Conversation">
            <Thread application={application} />
            <Composer application={application} />
          </section>
          <ApplicationSummary application={application} />
        </>
      )}
    </Loaded>
  );
}

export default function SupportPage() {
  const { id } = useParams();
  const inbox = useInbox(PACE.live);
  return (
    <div className="support">
      <div className="inbox stack">
        <PageTitle>Support</PageTitle>
        <Loaded query={inbox} empty={<p className="muted">No traveller has written yet.</p>}>
          {(threads) => <ThreadList threads={threads} />}
        </Loaded>
      </div>
      {id ? (
        <Conversation key={id} id={id} />
      ) : (
        <Empty icon={MessagesSquare} title="Choose a conversation">
          The longest wait is on top. To start one, open the application and write to the traveller.
        </Empty>
      )}
    </div>
  );
}
