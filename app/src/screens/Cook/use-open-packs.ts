import { packsLeftOpen, type StockUse } from '@zestover/core';
import { useState } from 'react';
import { useAccount } from '../../hooks/contexts';
import { useKnown } from '../../hooks/use-resource';
import { useToday } from '../../store/clock';

/** The new dates for what a meal left open. They come ticked, so that half a tin never keeps its six months. */
export function useOpenPacks(uses: StockUse[] = []) {
  const { edit } = useAccount();
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const packs = packsLeftOpen(useKnown('fridge') ?? [], uses, useToday()).map(({ item, change, isLast }) => {
    const isTicked = ticks[item.id] ?? isLast;
    return { item, change, isTicked, toggle: () => setTicks({ ...ticks, [item.id]: !isTicked }) };
  });

  function acceptTicked() {
    for (const { item, change, isTicked } of packs) if (isTicked) edit('changeItem', { item, change });
  }

  return { packs, acceptTicked };
}

export type OpenPacks = ReturnType<typeof useOpenPacks>['packs'];
