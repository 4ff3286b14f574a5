export const DRAWER_ENTRIES = [
  { routeName: 'index', title: 'Documents', icon: 'document-text-outline' },
  { routeName: 'payments', title: 'Payments', icon: 'wallet-outline' },
  { routeName: 'clients', title: 'Clients', icon: 'people-outline' },
  { routeName: 'items', title: 'Items', icon: 'pricetags-outline' },
  { routeName: 'settings', title: 'Settings', icon: 'settings-outline' },
] as const;
