export { SettingsMenuScreen as default } from '@/features/settings/screens/SettingsMenuScreen';
