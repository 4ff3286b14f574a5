export { NumberingScreen as default } from '@/features/business/screens/NumberingScreen';
