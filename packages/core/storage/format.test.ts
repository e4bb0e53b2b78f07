import { memoryStore } from '../testing/memoryStore'
import { openRepository } from './localRepository'

// Format 1 as it was released. Users hold these bytes, so they must open whole in every release.
const FORMAT_1 = {
  'board/b1':
    '{"v":1,"id":"b1","name":"Home","color":"lagoon","sortOrder":0,"createdAt":"2027-01-06T10:00:00.000Z","updatedAt":"2027-01-06T10:00:00.000Z","deletedAt":null}',
  'thought/t1':
    '{"v":1,"id":"t1","title":"Soup","note":"red lentils","link":"https://example.com/r/17","boardId":"b1","status":"active","snoozeUntil":"2027-01-07T10:00:00.000Z","notNowCount":1,"lastSurfacedAt":null,"source":"shared","completedAt":null,"createdAt":"2027-01-06T10:00:00.000Z","updatedAt":"2027-01-06T10:00:00.010Z","deletedAt":null,"edits":{"0a1b2c3d":2}}',
  'thought/t2':
    '{"v":1,"id":"t2","purged":true,"updatedAt":"2026-11-01T10:00:00.000Z","edits":{"0a1b2c3d":1}}',
  'reminder/r1':
    '{"v":1,"id":"r1","thoughtId":"t1","fireAt":"2027-01-08T08:00:00.000Z","notificationId":null,"state":"scheduled","updatedAt":"2027-01-06T10:00:00.000Z","deletedAt":null}',
}

test.each(Object.entries(FORMAT_1))('%s in format 1 opens whole', (key, text) => {
  const repository = openRepository(
    memoryStore(new Map(Object.entries(FORMAT_1))),
    Date.now,
    '0a1b2c3d'
  )
  const { v, ...record } = JSON.parse(text)
  expect(repository.getStored(...key.split('/'))).toMatchObject(record)
})
