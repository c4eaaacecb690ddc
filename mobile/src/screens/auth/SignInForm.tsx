import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/fields/PasswordField';
import { TextField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { useFields } from '../../hooks/useFields';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';

const SHORTEST_PASSWORD = 8;
const email = z.string().trim().toLowerCase().regex(z.regexes.unicodeEmail, 'Enter your e-mail address');

const MODES = {
  signIn: {
    title: 'Welcome',
    submit: 'Sign in',
    schema: z.object({ email, password: z.string().min(1, 'Enter your password') }),
  },
  createAccount: {
    title: 'Create your account',
    submit: 'Create account',
    schema: z.object({
      email,
      password: z.string().min(SHORTEST_PASSWORD, `Use at least ${SHORTEST_PASSWORD} characters`),
    }),
  },
  reset: {
    title: 'Reset your password',
    submit: 'Send reset link',
    schema: z.object({ email, password: z.string() }),
  },
};

type Mode = keyof typeof MODES;

export function SignInForm({
  knownEmail = '',
  onSignedIn,
}: {
  knownEmail?: string;
  onSignedIn?: () => void;
}): ReactNode {
  const { auth } = useServices();
  const { prefer } = usePreferences();
  const [mode, setMode] = useState<Mode>('signIn');
  const [tried, setTried] = useState<Mode>();
  const { title, submit, schema } = MODES[mode];
  const { form, field } = useFields(schema, { email: knownEmail, password: '' });
  const { run, busy, failure } = useTask();
  const answered = tried === mode && !busy;

  const send = form.handleSubmit((given) =>
    run(async () => {
      setTried(mode);
      if (mode === 'reset') return auth.sendPasswordReset(given.email);
      prefer({ account: await auth[mode](given.email, given.password) });
      return onSignedIn?.();
    }),
  );

  return (
    <>
      <Card title={title}>
        <TextField
          label="E-mail"
          {...field('email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
        />
        {mode !== 'reset' && (
          <PasswordField
            label="Password"
            {...field('password')}
            isNew={mode === 'createAccount'}
            hint={mode === 'createAccount' ? `${SHORTEST_PASSWORD} characters or more` : undefined}
            onSubmit={send}
          />
        )}
        {answered && failure ? <Notice kind="error" text={failure} /> : null}
        {answered && !failure && mode === 'reset' && (
          <Notice kind="success" text="If that address has an account, a reset link is on its way." />
        )}
        <Button label={submit} busy={busy} onPress={send} />
        {mode === 'signIn' && (
          <Button label="Forgot your password?" variant="plain" small onPress={() => setMode('reset')} />
        )}
      </Card>
      {mode !== 'signIn' && (
        <Button label="Back to sign-in" variant="plain" onPress={() => setMode('signIn')} />
      )}
      {mode === 'signIn' && !knownEmail && (
        <Button
          label="New here? Create an account"
          variant="plain"
          onPress={() => setMode('createAccount')}
        />
      )}
    </>
  );
}
