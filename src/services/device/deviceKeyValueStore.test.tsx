import { createDeviceKeyValueStore } from './deviceKeyValueStore';

it.each(['dark', ''])('reads the stored value %p', (value) => {
  const store = createDeviceKeyValueStore('settings');

  store.setItem('theme', value);

  expect(store.getItem('theme')).toBe(value);
});

it('reads a removed key as null', () => {
  const store = createDeviceKeyValueStore('settings');
  store.setItem('theme', 'dark');

  store.removeItem('theme');

  expect(store.getItem('theme')).toBeNull();
});
