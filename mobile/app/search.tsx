export { FindScreen as default } from '@/components/inbox/FindScreen'
