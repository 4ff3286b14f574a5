export { PaymentDetailsScreen as default } from '@/features/business/screens/PaymentDetailsScreen';
