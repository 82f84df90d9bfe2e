import { Check, Copy } from 'lucide-react';
import { useState } from 'react';
import Exact from './Exact.jsx';

/** The tick stays until the value changes, and so shows how far down the form one has come. */
export default function CopyValue({ label, text, note }) {
  const [outcome, setOutcome] = useState({});
  const isCopied = outcome.copied === text;

  async function copy() {
    try {
      await navigator.clipboard.writeText(text);
      setOutcome({ copied: text });
    } catch {
      setOutcome({ refused: true });
    }
  }

  return (
    <span className="copy-value">
      <button type="button" aria-label={`Copy ${label}`} data-copied={isCopied} onClick={copy}>
        {isCopied ? <Check /> : <Copy />}
      </button>
      <Exact>{text}</Exact>
      {note && <span className="muted small">{note}</span>}
      <span role="status" className={outcome.refused ? 'error small' : 'unseen'}>
        {isCopied && 'Copied'}
        {outcome.refused && 'The browser refused. Select it and copy it yourself.'}
      </span>
    </span>
  );
}
