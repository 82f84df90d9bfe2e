import { LANGUAGES } from '@arrival-card/core';
import { Link } from 'react-router';
import CopyValue from '../components/CopyValue.jsx';
import Panel from '../components/Panel.jsx';
import Pill from '../components/Pill.jsx';
import { useMessages } from '../support/useMessages.js';
import { count } from '../text/format.js';

export default function ContactPanel({ application: { id, email, locale } }) {
  const messages = useMessages(id).data ?? [];
  const last = messages.at(-1);
  return (
    <Panel
      title="Contact"
      aside={
        <Link to={`/support/${id}`}>
          {last ? count(messages.length, 'message') : 'Write to the traveller'}
        </Link>
      }
    >
      <CopyValue label="Email" text={email} note={LANGUAGES[locale]} />
      {last?.from === 'user' && (
        <div className="stack tight">
          <div>
            <Pill tone="info">Unanswered</Pill>
          </div>
          <p className="user-text clamped" dir="auto">
            {last.body}
          </p>
        </div>
      )}
    </Panel>
  );
}
