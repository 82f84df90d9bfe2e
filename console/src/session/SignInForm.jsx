import { useMutation } from '@tanstack/react-query';
import { post } from '../api/client.js';
import { queryClient } from '../api/queries.js';
import Button from '../components/Button.jsx';
import Field from '../components/Field.jsx';
import { ErrorNotice } from '../components/Notice.jsx';

export default function SignInForm({ email }) {
  const signIn = useMutation({
    mutationFn: (credentials) => post('/login', credentials),
    onSuccess: () => queryClient.invalidateQueries(),
  });

  function submit(event) {
    event.preventDefault();
    signIn.mutate(Object.fromEntries(new FormData(event.currentTarget)));
  }

  return (
    <form className="stack" onSubmit={submit}>
      <Field
        label="Email"
        name="email"
        type="email"
        autoComplete="username"
        defaultValue={email}
        autoFocus={!email}
        required
      />
      <Field
        label="Password"
        name="password"
        type="password"
        autoComplete="current-password"
        required
      />
      <ErrorNotice error={signIn.error} />
      <Button type="submit" kind="primary" busy={signIn.isPending}>
        Sign in
      </Button>
    </form>
  );
}
