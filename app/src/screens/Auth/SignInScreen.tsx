import { zodResolver } from '@hookform/resolvers/zod';
import { codeAnswerSchema, codeRequestSchema } from '@zestover/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Image, Keyboard, StyleSheet } from 'react-native';
import mark from '../../../assets/mark.png';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { Body, Page } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/contexts';
import { toastProblem, useRequest } from '../../hooks/use-request';
import { signInWords } from '../../i18n/account';
import { commonWords } from '../../i18n/common';
import { Rehearsal } from '../../navigation/Rehearsal';
import { showToast } from '../../store/toast';
import { corners, space } from '../../styles/theme';
import { SocialSignIn } from './SocialSignIn';

export function SignInScreen({ hasExpired }: { hasExpired: boolean }) {
  const [{ email, isSent }, setStep] = useState({ email: '', isSent: false });
  return (
    <Page>
      <Body>
        <Row gap="md" style={styles.brand}>
          <Image aria-hidden source={mark} style={styles.mark} />
          <Text preset="heading">{commonWords.appName}</Text>
        </Row>
        <Column gap="lg" style={styles.form}>
          {hasExpired && <Banner tone="note" title={signInWords.expired} />}
          {isSent ? (
            <CodeStep email={email} onBack={() => setStep({ email, isSent: false })} />
          ) : (
            <EmailStep email={email} onSent={(sentTo) => setStep({ email: sentTo, isSent: true })} />
          )}
        </Column>
      </Body>
      {isSent && <Rehearsal />}
    </Page>
  );
}

function EmailStep({ email, onSent }: { email: string; onSent(email: string): void }) {
  const { api } = useSession();
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email } });
  const request = useRequest(
    (body: { email: string }) => api('requestCode', { body }).then(() => body.email),
    {
      onDone: onSent,
      onProblem: ({ message }) => form.setError('email', { message }),
    },
  );
  const submit = form.handleSubmit((body) => request.start(body));

  return (
    <>
      <Text role="heading" preset="headline">
        {signInWords.headline}
      </Text>
      <Text colour="body">{signInWords.pitch}</Text>
      <FormField
        control={form.control}
        name="email"
        label={signInWords.email}
        hint={signInWords.noPassword}
        placeholder={signInWords.emailExample}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
      <Button label={signInWords.sendCode} busy={request.isRunning} style={styles.pill} onPress={submit} />
      <SocialSignIn />
    </>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const { api, signIn } = useSession();
  const form = useForm({ resolver: zodResolver(codeAnswerSchema), defaultValues: { email, code: '' } });
  const answer = useRequest(
    (body: { email: string; code: string }) => api('verifyCode', { body }).then(signIn),
    {
      onProblem: ({ message }) => form.setError('code', { message }),
    },
  );
  const resend = useRequest(() => api('requestCode', { body: { email } }), {
    onDone: () => showToast(signInWords.sentAgain),
    onProblem: toastProblem,
  });

  function submit() {
    Keyboard.dismiss();
    void form.handleSubmit((body) => answer.start(body))();
  }

  return (
    <>
      <Text role="heading" preset="headline">
        {signInWords.codeHeadline}
      </Text>
      <Text colour="body">{signInWords.sentTo(email)}</Text>
      <FormField
        control={form.control}
        name="code"
        label={signInWords.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
        // A number pad has no return key on iOS, and would cover a button below.
        beside={
          <Button label={signInWords.signIn} busy={answer.isRunning} style={styles.pill} onPress={submit} />
        }
      />
      <Row wrap centred>
        <Button
          small
          look="link"
          label={signInWords.sendAgain}
          busy={resend.isRunning}
          onPress={resend.start}
        />
        <Button small look="link" label={signInWords.otherAddress} onPress={onBack} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  brand: { marginTop: space.section },
  mark: { width: 52, height: 52 },
  form: { marginVertical: 'auto', paddingVertical: space.section },
  pill: { borderRadius: corners.round, paddingHorizontal: space.section },
});
