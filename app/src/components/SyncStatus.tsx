import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../hooks/contexts';
import { useOnline } from '../hooks/use-online';
import { commonWords } from '../i18n/common';
import { Banner } from './Banner';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** An edit that syncs faster than this is not worth a mention. */
const PATIENCE_MS = 1500;

function useLasting(condition: boolean): boolean {
  const [hasLasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition]);
  return condition && hasLasted;
}

/** A quiet line on what has not reached the server, and a notice for what never will. */
export function SyncStatus() {
  const { queue } = useAccount();
  const { waiting, setAside } = useStore(queue.store);
  const isOnline = useOnline();
  const isStuck = useLasting(waiting.length > 0) || (!isOnline && waiting.length > 0);
  const facts = [!isOnline && commonWords.offline, isStuck && commonWords.waiting(waiting.length)].filter(
    Boolean,
  );

  return (
    <>
      {facts.length > 0 && (
        <Row gap="xs">
          <Icon name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'} size={16} colour="body" />
          <Text preset="caption" colour="body">
            {facts.join(' · ')}
          </Text>
        </Row>
      )}
      {setAside.length > 0 && (
        <Banner
          tone="caution"
          title={commonWords.setAside(setAside.length)}
          actions={[{ label: commonWords.dismiss, onPress: queue.dismissNotices }]}
        >
          {setAside.map(({ about, message }) => `${about}: ${message}`).join('\n')}
        </Banner>
      )}
    </>
  );
}
