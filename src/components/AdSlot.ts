import { createContext, type ComponentType } from 'react';

/** Supplies a silent banner. Library decides when it is shown. */
export type AdSlot = { Banner: ComponentType };

export const AdSlotContext = createContext<AdSlot>({ Banner: () => null });
