import { Link } from 'react-router';
import CopyValue from '../components/CopyValue.jsx';
import Panel from '../components/Panel.jsx';
import { useMessages } from '../support/useMessages.js';
import { count, languageName } from '../text/format.js';

export default function ContactPanel({ application: { id, email, locale } }) {
  const total = useMessages(id).data?.length;
  const threadLink = (
    <Link to={`/support/${id}`}>{total ? count(total, 'message') : 'Write to the traveller'}</Link>
  );
  return (
    <Panel title="Contact" aside={threadLink}>
      <CopyValue label="Email" text={email} note={`reads ${languageName(locale)}`} />
    </Panel>
  );
}
