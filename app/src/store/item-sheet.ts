import type { FridgeItem } from '@zestover/core';
import { create } from 'zustand';

/** Without an item, the sheet adds a new one. */
export const useItemSheet = create<{ isOpen: boolean; item?: FridgeItem }>(() => ({ isOpen: false }));

export const openItemSheet = (item?: FridgeItem) => useItemSheet.setState({ isOpen: true, item });
export const closeItemSheet = () => useItemSheet.setState({ isOpen: false, item: undefined });
