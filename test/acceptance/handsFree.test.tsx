import { advanceTime, launchApp, pressButton } from '../support/app';
import { selectRows } from '../support/phone';
import { coverSensor, COUNTDOWN_MS, finishSet, getPad } from '../support/runner';
import { PUSH_UPS, setUpActivity } from '../support/training';

test('check 9: covering the sensor three times for 200 ms counts 3 and stores only the set', async () => {
  const { phone } = await setUpActivity({ ...PUSH_UPS, pushUpSensor: true });
  await launchApp(phone);
  await pressButton('Start');
  await pressButton('Got it');
  await advanceTime(COUNTDOWN_MS);
  const storedValues = new Map(phone.storedValues);

  await coverSensor(phone, 3);

  expect(getPad()).toHaveAccessibleName('Count a rep, 3 of 12');
  await finishSet();
  expect(selectRows(phone, 'select actual from set_results')).toEqual([{ actual: 3 }]);
  expect(
    Object.keys(JSON.parse(selectRows(phone, 'select checkpoint from sessions')[0].checkpoint)),
  ).toEqual(['name', 'startedAt', 'endsAt']);
  expect(phone.storedValues).toEqual(storedValues);
  expect(phone.temporaryFiles.size).toBe(0);
});
