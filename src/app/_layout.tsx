export { AppShell as default } from '@/components/shell/AppShell';
export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';
