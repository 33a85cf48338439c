import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Problem } from '../../api/problem';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { useDevice, useSession } from '../../hooks/contexts';
import { useRequest } from '../../hooks/use-request';
import { signInWords } from '../../i18n/account';
import { useArrivals } from '../../store/arrivals';
import { corners } from '../../styles/theme';

const LOGOS: Record<string, IconName> = { google: 'logo-google', apple: 'logo-apple' };

export function SocialSignIn() {
  const { api, signIn } = useSession();
  const { links } = useDevice();
  const providers = useQuery({ queryKey: ['providers'], queryFn: () => api('listProviders', {}) });

  const leaving = useRequest(async (provider: string) => {
    const { url, secret } = await api('startSocialSignIn', { body: { provider } });
    await useArrivals.setState({ socialSecret: secret });
    await links.openInBrowser(url);
  });

  const { socialReturn, socialSecret } = useArrivals();
  const returning = useRequest(async ({ code, secret, error }: typeof socialReturn & { secret?: string }) => {
    if (error === 'cancelled') return;
    if (!code || !secret) throw new Problem('wrong-code', signInWords.socialErrors[error ?? 'failed']);
    await signIn(await api('finishSocialSignIn', { body: { code, secret } }));
  });

  const finish = returning.start;
  useEffect(() => {
    if (!socialReturn) return;
    useArrivals.setState({ socialReturn: undefined, socialSecret: undefined });
    finish({ ...socialReturn, secret: socialSecret });
  }, [socialReturn, socialSecret, finish]);

  const problem = leaving.problem ?? returning.problem;
  return (
    <>
      {problem && <Banner tone="danger" title={problem.message} />}
      {providers.data?.items.map(({ id, name }) => (
        <Button
          key={id}
          look="plain"
          icon={LOGOS[id] ?? 'key-outline'}
          label={signInWords.continueWith(name)}
          busy={leaving.isRunning || returning.isRunning}
          style={{ borderRadius: corners.round }}
          onPress={() => leaving.start(id)}
        />
      ))}
    </>
  );
}
