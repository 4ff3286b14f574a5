import type { Clock } from '@/domain/clock';
import { createDeviceKeyValueStore } from '@/services/device/deviceKeyValueStore';

import {
  createFakeSubscriptionService,
  type FakeSubscriptionService,
} from './fakeSubscriptionService';

/** Returns the fake with a visible response time and a purchase that survives a relaunch. */
export function createDevSubscriptionService(
  clock: Clock,
  origin: string,
): FakeSubscriptionService {
  const purchaseStore = createDeviceKeyValueStore('fakePurchases');
  return createFakeSubscriptionService({ clock, purchaseStore, origin, delayMs: 400 });
}
