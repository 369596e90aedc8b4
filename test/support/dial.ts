import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const DEGREES_PER_EVENT = 10;

/** Drags the rest dial from its top by `degrees`; positive is clockwise. */
export function dragDial(degrees) {
  const radius = screen.getByRole('adjustable', { name: 'Rest time' }).props.style.width / 2;
  const points = Array.from({ length: Math.abs(degrees) / DEGREES_PER_EVENT + 1 }, (_, index) => {
    const angle = (Math.sign(degrees) * index * DEGREES_PER_EVENT * Math.PI) / 180;
    return { x: radius * (1 + Math.sin(angle)), y: radius * (1 - Math.cos(angle)) };
  });
  fireGestureHandler(getByGestureTestId('rest-dial'), [
    { state: State.BEGAN, ...points[0] },
    ...points.map(point => ({ state: State.ACTIVE, ...point })),
    { state: State.END, ...points.at(-1) },
  ]);
}
