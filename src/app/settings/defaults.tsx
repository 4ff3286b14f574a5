export { DefaultsScreen as default } from '@/features/business/screens/DefaultsScreen';
