export { FindScreen as default } from '@/components/search/FindScreen'
