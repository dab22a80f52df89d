import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LENGTH, emailStartSchema } from '@keva/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ErrorLine } from '@/components/forms/ErrorLine';
import { TextField } from '@/components/forms/TextField';
import { Intro } from '@/components/layout/Intro';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { messageOf } from '@/lib/api';
import { useTask } from '@/lib/hooks/useTask';
import { useSignIn } from '@/lib/queries/signIn';
import type { ScreenProps } from '@/navigation/routes';

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactNode {
  const { sendCode } = useSignIn();
  const sending = useTask();
  const form = useForm({ resolver: zodResolver(emailStartSchema), defaultValues: { address: '' } });

  const submit = form.handleSubmit(({ address }) =>
    sending.run(async () => {
      await sendCode(address);
      navigation.navigate('Code', { address });
    }),
  );

  return (
    <Screen header={<TopBar />}>
      <Intro title="What’s your email?">{`We’ll send you a ${CODE_LENGTH}-digit code. No password needed.`}</Intro>
      <TextField
        control={form.control}
        name="address"
        label="Email address"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorLine message={messageOf(sending.error)} />
      <Button
        label={sending.error ? 'Try again' : 'Send code'}
        busy={sending.isRunning}
        onPress={submit}
      />
    </Screen>
  );
}
