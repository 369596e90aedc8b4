import { TIME_ZONES } from '../../../test/support/schedules';
import { listTrainingDates } from './schedule';

function listDates(changes) {
  return listTrainingDates({
    trainingDays: [1, 3, 5],
    overrides: [],
    resumeDate: null,
    lastCompletedDate: null,
    today: '2027-01-13',
    dateCount: 3,
    ...changes,
  });
}

test('sessions fill the chosen weekdays from today on', () => {
  expect(listDates({})).toEqual(['2027-01-13', '2027-01-15', '2027-01-18']);
});

test('a session completed today frees today', () => {
  expect(listDates({ lastCompletedDate: '2027-01-13' })[0]).toBe('2027-01-15');
});

test('a last completed date after today counts as today', () => {
  const dates = listDates({ trainingDays: [3, 4], lastCompletedDate: '2027-01-14' });
  expect(dates[0]).toBe('2027-01-14');
});

test('overrides remove and add dates', () => {
  const overrides = [
    { date: '2027-01-13', kind: 'skip' },
    { date: '2027-01-16', kind: 'train' },
  ];
  expect(listDates({ overrides })).toEqual(['2027-01-15', '2027-01-16', '2027-01-18']);
});

test('a break hides an added date and ends on its resume date', () => {
  const overrides = [{ date: '2027-01-16', kind: 'train' }];
  expect(listDates({ overrides, resumeDate: '2027-01-20' })[0]).toBe('2027-01-20');
});

test('an empty trainingDays is rejected', () => {
  expect(() => listDates({ trainingDays: [] })).toThrow('at least one weekday');
});

describe.each(TIME_ZONES)('daily training in %s', timeZone => {
  test.each([
    ['a year end', ['2027-12-30', '2027-12-31', '2028-01-01']],
    ['29 February', ['2028-02-28', '2028-02-29', '2028-03-01']],
    ['the European spring change', ['2027-03-27', '2027-03-28', '2027-03-29']],
    ['the Chilean spring change', ['2027-09-04', '2027-09-05', '2027-09-06']],
    ['the American autumn change', ['2027-11-06', '2027-11-07', '2027-11-08']],
  ])('crosses %s', (_name, expected) => {
    setTimeZone(timeZone);
    expect(listDates({ trainingDays: [0, 1, 2, 3, 4, 5, 6], today: expected[0] })).toEqual(
      expected,
    );
  });
});
