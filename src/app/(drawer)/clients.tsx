export { ClientListScreen as default } from '@/features/client/screens/ClientListScreen';
