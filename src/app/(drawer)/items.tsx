export { ItemListScreen as default } from '@/features/item/screens/ItemListScreen';
