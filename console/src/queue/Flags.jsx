import { MessageSquare, Zap } from 'lucide-react';
import Pill from '../components/Pill.jsx';

/** What sets an application apart, in a list row or at the top of its page. */
export default function Flags({ speed, refiling, correctionPending, unanswered, testPayment }) {
  return (
    <>
      {speed === 'ultra' && (
        <Pill tone="accent" icon={Zap}>
          Ultra-Express
        </Pill>
      )}
      {refiling && <Pill tone="warn">Replace cards</Pill>}
      {correctionPending && !refiling && <Pill tone="warn">Correction pending</Pill>}
      {unanswered && (
        <Pill tone="info" icon={MessageSquare}>
          Unanswered
        </Pill>
      )}
      {testPayment && <Pill>Test</Pill>}
    </>
  );
}
