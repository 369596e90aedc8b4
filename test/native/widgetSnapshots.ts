import { buildWidgetSnapshot } from '@/application/widgetSnapshot';

import { startPhone } from '../support/phone';
import { addActivity, completeBlock, PLANK, PUSH_UPS } from '../support/training';

export const LONGEST_NAME = 'Single-leg Romanian deadlift hold (left)';

async function buildSnapshot(prepareData) {
  const { runtime } = await startPhone();
  prepareData(runtime);
  jest.useRealTimers();
  return buildWidgetSnapshot(runtime.readModelStore.getState());
}

/** Snapshots that the app writes on Wednesday, 13 January 2027, in a week that starts on Monday. */
export async function buildSampleSnapshots() {
  return {
    empty: await buildSnapshot(() => {}),
    climb: await buildSnapshot(runtime => addActivity(runtime, PUSH_UPS)),
    surge: await buildSnapshot(runtime =>
      addActivity(runtime, { ...PLANK, name: LONGEST_NAME, baseline: 900 }),
    ),
    /** Monday is done and the test is due today. */
    test: await buildSnapshot(runtime => completeBlock(runtime, addActivity(runtime, PUSH_UPS))),
  };
}
