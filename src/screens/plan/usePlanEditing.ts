import { useMemo, useState } from 'react';

import { saveSchedules } from '@/application/plans';
import type { ReadModel } from '@/application/readModel';
import { useReadModel } from '@/hooks/useReadModel';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';

import { describeTestDate } from './describePlan';
import type { PlanActions, ScheduleChange, SheetRequest } from './planActions';

export type Notice = { title: string; body: string; undo: () => void; dismiss: () => void };

type PlanEditing = {
  actions: PlanActions;
  sheetRequest: SheetRequest | null;
  /** The latest change, until any other change makes its undo obsolete. */
  notice: Notice | null;
  retryWrite: (() => void) | null;
};

export function usePlanEditing(): PlanEditing {
  const runtime = useRuntime();
  const readModel = useReadModel();
  const { runWrite, retryWrite } = useWrite();
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
  const [latest, setLatest] = useState<{ notice: Notice; readModel: ReadModel } | null>(null);

  const actions = useMemo((): PlanActions => {
    const closeSheet = (): void => setSheetRequest(null);

    function submitWrite(write: () => void): void {
      closeSheet();
      runWrite(write);
    }

    function saveChange({ title, plans, changePlan }: ScheduleChange): void {
      const changedPlans = plans.map(changePlan);
      saveSchedules(runtime, changedPlans);
      const savedReadModel = runtime.readModelStore.getState();
      const notice = {
        title,
        body: describeTestDate(plans, changedPlans, savedReadModel.today),
        undo: () => runWrite(() => saveSchedules(runtime, plans)),
        dismiss: () => setLatest(null),
      };
      setLatest({ notice, readModel: savedReadModel });
    }

    return {
      openSheet: setSheetRequest,
      closeSheet,
      applyChange: change => submitWrite(() => saveChange(change)),
      submitWrite,
    };
  }, [runtime, runWrite]);

  const notice = latest?.readModel === readModel ? latest.notice : null;
  return { actions, sheetRequest, notice, retryWrite };
}
