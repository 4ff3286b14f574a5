export { TaxOptionsScreen as default } from '@/features/business/screens/TaxOptionsScreen';
