export { RestorePurchasesScreen as default } from '@/features/subscription/screens/RestorePurchasesScreen';
