export { DecoderScreen as default } from '@/components/decoder/DecoderScreen';
