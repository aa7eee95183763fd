export { DrillListScreen as default } from '@/components/drills/DrillListScreen';
