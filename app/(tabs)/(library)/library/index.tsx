export { LibraryScreen as default } from '@/components/library/list/LibraryScreen';
