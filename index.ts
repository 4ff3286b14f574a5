import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { Services } from '@/services/services';
import { createUnavailableSubscriptionService } from '@/services/unavailableSubscriptionService';

const services: Services = {
  ...createDeviceServices(),
  // Replace with the store's `SubscriptionService` implementation before a release.
  subscription: createUnavailableSubscriptionService(),
};

registerRootComponent(() => createElement(AppRoot, { services }));
