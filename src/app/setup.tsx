export { SessionSetupScreen as default } from '@/components/practice/SessionSetupScreen';
