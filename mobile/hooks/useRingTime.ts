import { useRecords } from '@/stores/records'
import type { Thought } from '@thoughts/core/model/records'
import { ringsAt } from '@thoughts/core/reminders/reminder'

export function useRingTime(thought: Thought): string | null {
  return useRecords(({ reminders, now }) => ringsAt(thought, reminders.get(thought.id), now))
}
