export { NewClientScreen as default } from '@/features/client/screens/ClientEditorScreen';
