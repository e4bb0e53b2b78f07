export { SortScreen as default } from '@/components/sort/SortScreen'
