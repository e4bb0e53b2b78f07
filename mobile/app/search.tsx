export { SearchScreen as default } from '@/components/inbox/SearchScreen'
