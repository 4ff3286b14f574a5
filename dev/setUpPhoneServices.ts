import Constants from 'expo-constants';
import { registerDevMenuItems, type ExpoDevMenuItem } from 'expo-dev-client';
import { DevSettings } from 'react-native';

import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { Services } from '@/services/services';

import { createDevSubscriptionService } from './createDevSubscriptionService';
import { SUBSCRIPTION_MODES } from './fakeSubscriptionService';
import { loadSampleData } from './loadSampleData';

function createMenuItem(name: string, callback: () => void): ExpoDevMenuItem {
  return { name, callback, shouldCollapse: true };
}

/** Returns the device services with the fake subscription service, and fills the dev menu. */
export function setUpPhoneServices(): Services {
  const deviceServices = createDeviceServices();
  const devServerOrigin = `http://${Constants.expoConfig?.hostUri}`;
  const subscription = createDevSubscriptionService(deviceServices.clock, devServerOrigin);
  const services = { ...deviceServices, subscription };

  registerDevMenuItems([
    createMenuItem('Load sample data', () => {
      loadSampleData(services).then(() => DevSettings.reload(), console.error);
    }),
    ...SUBSCRIPTION_MODES.map((mode) =>
      createMenuItem(`Subscription: ${mode}`, () => subscription.setMode(mode)),
    ),
    createMenuItem('Subscription: simulate reinstall', () => {
      subscription.simulateReinstall();
      DevSettings.reload();
    }),
  ]).catch(console.error);

  return services;
}
