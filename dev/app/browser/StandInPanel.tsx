import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { SUBSCRIPTION_STATUSES } from '@zestover/core';
import { useEffect, useState } from 'react';
import { newId } from '../../../app/src/device/new-id';
import { useClock } from '../../../app/src/store/clock';
import { createSession } from '../../../app/src/store/session';
import type { DevStatus } from '../../server/dev-status';
import { localBilling } from '../local-billing';
import { alerts, tapAlert, tokenStore, useNotice, usePretendPhone } from './pretend-phone';

const MAIL_CHECK_MS = 1500;
const SAMPLE_NOTICE =
  'Sample answer: no vision model is set, so every fridge or dish photo gets the same one.';

const readStatus = async (apiUrl: string): Promise<DevStatus> => (await fetch(`${apiUrl}/dev/status`)).json();

async function signInAs(email: string, apiUrl: string) {
  const session = createSession({
    apiUrl,
    tokenStore,
    alerts,
    newId,
    storage: AsyncStorage,
    onStorageFailure: console.error,
  });
  await session.api('requestCode', { body: { email } });
  const code = (await readStatus(apiUrl)).mail.find(({ to }) => to === email)?.code ?? '';
  await session.signIn(await session.api('verifyCode', { body: { email, code } }));
  await session.store.getState().account?.close({ erase: false });
  location.reload();
}

/** As when the cook comes back from the store's or the phone's settings. */
function returnToApp() {
  useClock.setState(({ returns }) => ({ returns: returns + 1 }));
  focusManager.onFocus();
}

function useDevStatus(apiUrl: string, awaitsMail: boolean) {
  const [status, setStatus] = useState<DevStatus>();
  useEffect(() => {
    const check = () => readStatus(apiUrl).then(setStatus, () => undefined);
    void check();
    const timer = awaitsMail ? setInterval(check, MAIL_CHECK_MS) : undefined;
    return () => clearInterval(timer);
  }, [apiUrl, awaitsMail]);

  const usesSamples = status?.samplePhotos;
  useEffect(() => {
    if (!usesSamples) return;
    const requests = new PerformanceObserver((list) => {
      if (list.getEntries().some(({ name }) => /\/(fridge|dish)-scans$/.test(name)))
        useNotice.setState({ notice: SAMPLE_NOTICE });
    });
    requests.observe({ type: 'resource' });
    return () => requests.disconnect();
  }, [usesSamples]);
  return status;
}

export function StandInPanel({ apiUrl }: { apiUrl: string }) {
  const { token } = usePretendPhone();
  const { notice } = useNotice();
  const status = useDevStatus(apiUrl, !token);
  const [isOpen, setOpen] = useState(false);
  const [mail] = status?.mail ?? [];
  const showFailure = ({ message }: Error) => useNotice.setState({ notice: message });

  return (
    <>
      {notice && (
        <section>
          <p>{notice}</p>
          <button onClick={() => useNotice.setState({ notice: undefined })}>Got it</button>
        </section>
      )}
      {token ? (
        <>
          <button className="handle" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
            Stand-ins
          </button>
          <div className={isOpen ? undefined : 'folded'}>
            <PhoneSettings apiUrl={apiUrl} />
            {status?.samplePhotos && (
              <section>
                <h2>Photos</h2>
                <p>{SAMPLE_NOTICE}</p>
              </section>
            )}
          </div>
        </>
      ) : (
        <section>
          <h2>Preview: test logins and mail</h2>
          {status?.logins.map((email) => (
            <button key={email} onClick={() => signInAs(email, apiUrl).catch(showFailure)}>
              {email}
            </button>
          ))}
          {mail && (
            <p>
              Latest code, for {mail.to}: <b>{mail.code}</b>
            </p>
          )}
        </section>
      )}
    </>
  );
}

function PhoneSettings({ apiUrl }: { apiUrl: string }) {
  const { alertPermission, pendingAlerts } = usePretendPhone();
  const billing = localBilling({ apiUrl, tokenStore });

  function switchPermission() {
    usePretendPhone.setState({ alertPermission: alertPermission === 'denied' ? 'granted' : 'denied' });
    returnToApp();
  }

  return (
    <>
      <section>
        <h2>Subscription</h2>
        {([...SUBSCRIPTION_STATUSES, 'none'] as const).map((state) => (
          <button key={state} onClick={() => billing.setState(state).then(returnToApp)}>
            {state}
          </button>
        ))}
      </section>
      <section>
        <h2>Scheduled alerts ({pendingAlerts.length})</h2>
        <button onClick={switchPermission}>
          {alertPermission === 'denied' ? 'Allow' : 'Deny'} notifications
        </button>
        {pendingAlerts.map(({ at, title, body }) => (
          <button key={at} className="alert" onClick={tapAlert}>
            <b>
              {new Date(at).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'short' })} · {title}
            </b>
            <br />
            {body}
          </button>
        ))}
      </section>
    </>
  );
}
