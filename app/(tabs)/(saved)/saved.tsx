export { SavedScreen as default } from '@/components/designs/SavedScreen';
