import type { Subscribe } from '@/services/emitter';

export type AppLifecycleEvent = 'foreground' | 'background';

export type AppLifecycle = {
  subscribe: Subscribe<AppLifecycleEvent>;
};
