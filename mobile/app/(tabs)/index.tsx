export { ForYouScreen as default } from '@/components/forYou/ForYouScreen'
