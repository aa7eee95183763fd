export { LoggerScreen as default } from '@/components/logger/LoggerScreen';
