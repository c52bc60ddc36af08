import type { Stores } from './stores';
import type { Unsubscribe } from '@/lib/signal';
import type { DeviceServices } from '@/platform/platform-services';

export type ControllerContext = {
  stores: Stores;
  platform: DeviceServices;
};

export type Controller = {
  /** Starts subscriptions and timers, and returns the function that ends them. Creating a controller has no side effect. */
  start: () => Unsubscribe;
};
