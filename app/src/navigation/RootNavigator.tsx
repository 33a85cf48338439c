import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { AccountContext, useSession } from '../hooks/contexts';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { SignedIn } from './SignedIn';

const signedOutQueries = new QueryClient({ defaultOptions: { mutations: { networkMode: 'always' } } });

export function RootNavigator() {
  const { status, account } = useStore(useSession().store);
  if (status === 'opening') return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account?.queries ?? signedOutQueries}>
        {account ? <SignedIn /> : <SignInScreen hasExpired={status === 'expired'} />}
      </QueryClientProvider>
    </AccountContext>
  );
}
