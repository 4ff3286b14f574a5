export { MainDrawer as default } from '@/navigation/MainDrawer';
