import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@keva/core';
import { useState, type ReactNode } from 'react';
import { CodeField } from '@/components/forms/CodeField';
import { ErrorLine } from '@/components/forms/ErrorLine';
import { Intro } from '@/components/layout/Intro';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { isRefusal, messageOf, Unreachable } from '@/lib/api';
import { useTask } from '@/lib/hooks/useTask';
import { useSignIn } from '@/lib/queries/signIn';
import { showToast } from '@/lib/store/toasts';
import type { ScreenProps } from '@/navigation/routes';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { address } = route.params;
  const { sendCode, signInWithCode } = useSignIn();
  const [code, setCode] = useState('');
  const task = useTask();

  const isComplete = code.length === CODE_LENGTH;
  const needsNewCode = isRefusal(task.error, 'last_wrong_code', 'code_locked', 'code_expired');
  const isWrong = isComplete && (needsNewCode || isRefusal(task.error, 'wrong_code'));

  function verify(digits: string): void {
    void task.run(() => signInWithCode(address, digits));
  }

  function type(digits: string): void {
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code && !needsNewCode) verify(digits);
  }

  function resend(): void {
    void task.run(async () => {
      await sendCode(address);
      setCode('');
      showToast('A new code is on its way.');
    });
  }

  return (
    <Screen header={<TopBar />}>
      <Intro title="Check your email">
        {`We sent a ${CODE_LENGTH}-digit code to `}
        <Text variant="label">{address}</Text>
        {`. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      </Intro>
      <CodeField code={code} isWrong={isWrong} onChange={type} />
      <ErrorLine message={messageOf(task.error)} />
      <Button
        label={task.error instanceof Unreachable ? 'Try again' : 'Continue'}
        busy={task.isRunning}
        disabled={!isComplete || needsNewCode}
        onPress={() => verify(code)}
      />
      <Button kind="secondary" label="Send a new code" disabled={task.isRunning} onPress={resend} />
    </Screen>
  );
}
