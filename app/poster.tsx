export { PosterScreen as default } from '@/features/poster/PosterScreen';
