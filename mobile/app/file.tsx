export { FilingScreen as default } from '@/components/filing/FilingScreen'
