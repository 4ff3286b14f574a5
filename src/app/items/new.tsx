export { NewItemScreen as default } from '@/features/item/screens/ItemEditorScreen';
