export { SortScreen as default } from '@/components/inbox/SortScreen'
