import { proximityModule } from '../../modules/proximity';
import { createProximitySource } from './proximitySource';

jest.mock('../../modules/proximity', () => {
  const { EventEmitter } = jest.requireActual('expo');
  return { proximityModule: new EventEmitter() };
});

test('forwards readings with their native timestamps', () => {
  const listener = jest.fn();
  const unsubscribe = createProximitySource().subscribe(listener);
  proximityModule.emit('onReading', { isNear: true, at: 1200.5 });
  unsubscribe();
  expect(listener.mock.calls).toEqual([[{ isNear: true, at: 1200.5 }]]);
});

test('removes its listener on unsubscribe, which switches the sensor off', () => {
  const unsubscribe = createProximitySource().subscribe(jest.fn());
  expect(proximityModule.listenerCount('onReading')).toBe(1);
  unsubscribe();
  expect(proximityModule.listenerCount('onReading')).toBe(0);
});
