export { GraphsScreen as default } from '@/components/chart/GraphsScreen';
