export { LearnScreen as default } from '@/components/lessons/LearnScreen';
