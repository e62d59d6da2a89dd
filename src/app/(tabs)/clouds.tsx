export { CloudsScreen as default } from '@/components/clouds/CloudsScreen';
export { ErrorBoundary } from '@/components/ui/ErrorBoundary';
