import { create } from 'zustand';
import { NOTHING_OWNED, type Entitlement } from '../billing/entitlement';

/** What the owner has, for drawing. To decide whether an action may run, use `useGate`. */
export const useEntitlement = create<Entitlement>(() => NOTHING_OWNED);

export const usePro = (): boolean => useEntitlement(({ pro }) => pro);
