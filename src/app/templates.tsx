export { TemplatePickerScreen as default } from '@/features/pdf/screens/TemplatePickerScreen';
