import { createMemoryKeyValueStore } from '../../dev/standIns/memoryKeyValueStore';
import { readSecPerRep } from './pace';

test('a corrupt pace gives 2.5 s per rep', () => {
  expect(
    readSecPerRep(createMemoryKeyValueStore(new Map([['pace.activity', '-4']])), 'activity'),
  ).toBe(2.5);
});
