import { createContext, use } from 'react';

import type { LocalDate } from '@/domain/localDate';
import type { Plan } from '@/domain/plan/plan';

/** A null `activityId` stands for all activities. */
export type SheetRequest =
  | { type: 'day' | 'move'; date: LocalDate; activityId: string | null }
  | { type: 'break' }
  | { type: 'reminderTime' };

export type ScheduleChange = {
  /** Says what changed, such as "Moved to Tue 12 Jan". */
  title: string;
  plans: Plan[];
  changePlan: (plan: Plan) => Plan;
};

export type PlanActions = {
  /** Opens the screen's one sheet, or swaps its content. */
  openSheet: (request: SheetRequest) => void;
  closeSheet: () => void;
  /** Closes the sheet, stores the change and offers to undo it. */
  applyChange: (change: ScheduleChange) => void;
  /** Closes the sheet and runs `write`. A failure shows on the screen with a retry. */
  submitWrite: (write: () => void) => void;
};

export const PlanActionsContext = createContext<PlanActions | null>(null);

export function usePlanActions(): PlanActions {
  const actions = use(PlanActionsContext);
  if (!actions) throw new Error('usePlanActions requires a PlanActionsContext provider');
  return actions;
}
