export { BoardsScreen as default } from '@/components/board/BoardsScreen'
