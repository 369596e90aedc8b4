import { createSerialQueue } from './serialQueue';

test('runs the next task after a task fails', async () => {
  const enqueue = createSerialQueue();
  const failedTask = enqueue(() => Promise.reject(new Error('Scheduling failed')));
  const nextTask = enqueue(() => Promise.resolve('done'));
  await expect(failedTask).rejects.toThrow('Scheduling failed');
  await expect(nextTask).resolves.toBe('done');
});
