import { useMutation, useQuery } from '@tanstack/react-query';
import { Send } from 'lucide-react';
import { v4 as uuid } from 'uuid';
import { get, post } from '../api/client.js';
import { refresh } from '../api/queries.js';
import Button from '../components/Button.jsx';
import MessageField, { isSendable } from '../components/MessageField.jsx';
import { ErrorNotice } from '../components/Notice.jsx';
import { useStored } from '../session/stored.js';
import { languageName } from '../text/format.js';
import { messagesPath } from './useMessages.js';

const REPLY_NAMES = {
  askFlight: 'Ask for the flight',
  askDetails: 'Ask for details',
  askPassport: 'Check the passport',
  askYellowFever: 'Yellow fever',
  working: 'Working on it',
  corrected: 'Correction done',
};

function ReadyReplies({ application: { id, locale }, disabled, onChoose }) {
  const replies = useQuery({
    queryKey: ['/replies', id, locale],
    queryFn: () => get('/replies', { applicationId: id }),
  });
  return (
    <div className="row tight" role="group" aria-label="Ready-made replies">
      <span className="muted small">Ready-made, in {languageName(locale)}:</span>
      {replies.data?.items.map(({ key, english, body }) => (
        <Button
          key={key}
          kind="chip"
          title={english}
          disabled={disabled}
          onClick={() => onChoose(body)}
        >
          {REPLY_NAMES[key] ?? english}
        </Button>
      ))}
      <ErrorNotice error={replies.error} />
    </div>
  );
}

export default function Composer({ application }) {
  const path = messagesPath(application.id);
  const [draft, store] = useStored(`reply.${application.id}`);
  const text = draft?.body ?? '';
  // The id stays with the text, so sending again after a lost answer delivers it once.
  const write = (body) => store(body ? { id: uuid(), body } : undefined);

  const send = useMutation({
    mutationFn: (message) => post(path, message),
    onSuccess() {
      store(undefined);
      refresh('/inbox');
      refresh(path);
    },
  });
  const canSend = isSendable(text) && !send.isPending;

  function submit(event) {
    event.preventDefault();
    if (canSend) send.mutate(draft);
  }

  return (
    <form className="composer stack tight" onSubmit={submit}>
      <ReadyReplies
        application={application}
        disabled={send.isPending}
        onChoose={(body) => write(text ? `${text}\n\n${body}` : body)}
      />
      <MessageField
        label="Reply"
        value={text}
        readOnly={send.isPending}
        onChange={write}
        onKeyDown={(event) =>
          event.key === 'Enter' && (event.ctrlKey || event.metaKey) && submit(event)
        }
      />
      <ErrorNotice error={send.error} />
      <div className="row end">
        <span className="muted small">Ctrl + Enter sends</span>
        <Button type="submit" kind="primary" icon={Send} busy={send.isPending} disabled={!canSend}>
          Send
        </Button>
      </div>
    </form>
  );
}
