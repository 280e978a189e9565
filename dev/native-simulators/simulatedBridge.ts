import { createEmitter } from '@/services/emitter';
import type { SimulatorRuntime } from './PlayerSimulator';

type SimulatedBridge<EventName> = {
  /** Runs `method` at once and delivers its result or error when JS is free. */
  callNative: <Value>(method: () => Value) => Promise<Value>;
  sendEvent: (eventName: EventName, payload?: unknown) => void;
  addListener: (eventName: EventName, listener: (payload: never) => void) => void;
};

export function createSimulatedBridge<EventName>({
  deliverToJs,
}: SimulatorRuntime): SimulatedBridge<EventName> {
  const emitter = createEmitter<{ eventName: EventName; payload: unknown }>();
  return {
    callNative: async (method) => {
      try {
        return method();
      } finally {
        await new Promise<void>((resolve) => deliverToJs(resolve));
      }
    },
    sendEvent: (eventName, payload) => deliverToJs(() => emitter.emit({ eventName, payload })),
    addListener: (eventName, listener) => {
      emitter.subscribe((event) => {
        if (event.eventName === eventName) listener(event.payload as never);
      });
    },
  };
}
