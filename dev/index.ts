import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/services/services';

import { setUpBrowserServices } from './browser/setUpBrowserServices';
import { setUpPhoneServices } from './setUpPhoneServices';

function registerApp(services: Services): void {
  registerRootComponent(() => createElement(AppRoot, { services }));
}

if (Platform.OS === 'web') {
  setUpBrowserServices().then(registerApp).catch(console.error);
} else {
  registerApp(setUpPhoneServices());
}
