import { Search } from 'lucide-react';
import { useEffect, useEffectEvent, useState } from 'react';

const PAUSE = 250;

export default function SearchBox({ query, onSearch }) {
  const [text, setText] = useState(query);
  const [shownQuery, setShownQuery] = useState(query);
  // A tab or the Back button changes the query too. The echo of our own search must not undo typing.
  const [sent, setSent] = useState(query);
  if (query !== shownQuery) {
    setShownQuery(query);
    setSent(query);
    if (query !== sent) setText(query);
  }

  function search() {
    if (text.trim() === sent) return;
    setSent(text.trim());
    onSearch(text.trim());
  }
  const onPause = useEffectEvent(search);
  useEffect(() => {
    const timer = setTimeout(() => onPause(), PAUSE);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <search className="search">
      <Search />
      <input
        type="search"
        aria-label="Search all applications"
        placeholder="Reference, name, passport no. or email"
        spellCheck={false}
        value={text}
        onChange={(event) => setText(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && search()}
      />
    </search>
  );
}
