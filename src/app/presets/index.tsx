export { PresetListScreen as default } from '@/components/presets/PresetListScreen';
