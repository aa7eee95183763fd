export { PrimerScreen as default } from '@/components/primer/PrimerScreen';
