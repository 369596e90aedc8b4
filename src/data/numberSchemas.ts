import * as v from 'valibot';

import type { Range } from '@/domain/numbers';

export function createNumberSchema({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(range: Range): v.GenericSchema<number> {
  return v.pipe(createNumberSchema(range), v.integer());
}
