import { createKeepAwake } from './keepAwake';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async tag => mockActiveTags.add(tag),
  deactivateKeepAwake: async tag => mockActiveTags.delete(tag),
}));

test('keeps the screen on until every activation has ended', () => {
  const keepAwake = createKeepAwake();
  const deactivateFirst = keepAwake.activate();
  const deactivateSecond = keepAwake.activate();
  deactivateFirst();
  expect(mockActiveTags.size).toBe(1);
  deactivateSecond();
  expect(mockActiveTags.size).toBe(0);
});
