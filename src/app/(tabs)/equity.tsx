export { EquityScreen as default } from '@/components/equity/EquityScreen';
