import type { LocalDate } from '../localDate';
import type { DateOverride, Plan } from './plan';

function setOverride(plan: Plan, override: DateOverride): Plan {
  const otherOverrides = plan.overrides.filter(({ date }) => date !== override.date);
  return { ...plan, overrides: [...otherOverrides, override] };
}

export function takeDayOff(plan: Plan, date: LocalDate): Plan {
  return setOverride(plan, { date, kind: 'skip', pairedDate: null });
}
