/** Text to be read letter by letter: never translated, with a slashed zero and a serifed I. */
export default function Exact({ children }) {
  return (
    <span className="exact" translate="no">
      {children}
    </span>
  );
}
