import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { Services } from '@/services/services';
import { createUnavailableSubscriptionService } from '@/services/unavailableSubscriptionService';

const services: Services = {
  ...createDeviceServices(),
  // A store release hands in its billing implementation here.
  subscription: createUnavailableSubscriptionService(),
};

registerRootComponent(() => createElement(AppRoot, { services }));
