export { TableScreen as default } from '@/components/table/TableScreen';
