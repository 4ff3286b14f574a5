export { BusinessDetailsScreen as default } from '@/features/business/screens/BusinessDetailsScreen';
