import { useQuery } from '@tanstack/react-query';
import { get } from '../api/client.js';
import { useConnection } from '../api/connection.js';
import Dialog from '../components/Dialog.jsx';
import Loaded from '../components/Loaded.jsx';
import Brand from '../shell/Brand.jsx';
import { OperatorContext } from './operator.js';
import SignInForm from './SignInForm.jsx';

/** A lapsed sign-in is asked for over the page, which stays as it was underneath. */
export default function Session({ children }) {
  const me = useQuery({ queryKey: ['/me'], queryFn: () => get('/me') });
  const { signedOut } = useConnection();

  if (!me.data) {
    return (
      <main className="entrance">
        <div className="panel stack">
          <Brand />
          <h1>Operators’ console</h1>
          {signedOut ? <SignInForm /> : <Loaded query={me} />}
        </div>
      </main>
    );
  }
  return (
    <OperatorContext key={me.data.id} value={me.data}>
      {children}
      {signedOut && (
        <Dialog title="Sign in again">
          <p>Your sign-in has ended. Everything that you typed is still here.</p>
          <SignInForm email={me.data.email} />
        </Dialog>
      )}
    </OperatorContext>
  );
}
