export { PaymentsScreen as default } from '@/features/payment/screens/PaymentsScreen';
