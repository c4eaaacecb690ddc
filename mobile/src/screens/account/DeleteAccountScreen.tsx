import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { useAccountDeletion } from './useAccountDeletion';
import { usePurchasing } from './usePurchasing';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/fields/PasswordField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFields } from '../../hooks/useFields';
import { useGo } from '../../hooks/useGo';
import { useAppSelector } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import { selectEntitlement } from '../../store/access';

const schema = z.object({ password: z.string().min(1, 'Enter your password') });

export function DeleteAccountScreen(): ReactNode {
  const go = useGo();
  const { account } = useSession();
  const entitlement = useAppSelector(selectEntitlement);
  const purchasing = usePurchasing();
  const deleteAccount = useAccountDeletion();
  const { form, field } = useFields(schema, { password: '' });
  const { run, busy, failure = purchasing?.failure } = useTask();
  const confirm = form.handleSubmit(({ password }) => run(() => deleteAccount(password)));

  return (
    <Screen
      footer={
        <>
          {failure ? <Notice kind="error" text={failure} /> : null}
          <Button label="Delete my account for good" danger busy={busy} onPress={confirm} />
        </>
      }
    >
      <Notice
        kind="warning"
        icon="archive"
        text="Children’s records must be kept for at least three years. Export yours first."
        action={{ label: 'Export', onPress: () => go.to('ExportEverything') }}
      />
      {entitlement && (
        <Notice
          kind="warning"
          icon="card"
          text="Deleting your account doesn’t stop the store charging you. Cancel there first."
          action={purchasing ? { label: 'Open store', onPress: () => purchasing.take('manage') } : undefined}
        />
      )}
      <Card title="This can’t be undone">
        <Text tone="secondary">
          Your sign-in, {account.email}, and all your records and photos will be removed from Fairywren’s
          server and from this device. To clear another device, remove the app from it.
        </Text>
        {/* Only the button deletes, never a stray press of the keyboard's Go. */}
        <PasswordField label="Your password" {...field('password')} onSubmit={Keyboard.dismiss} />
      </Card>
    </Screen>
  );
}
