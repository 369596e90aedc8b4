import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Today: undefined;
  Plan: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  /** The tabs, or the first-launch screen while no activity exists. */
  Home: NavigatorScreenParams<TabParamList> | undefined;
  ActivityEditor: { activityId?: string };
  BaselineSetup: { activityId: string };
  /** The runner and Finish for the active session. */
  Session: undefined;
  SessionDetail: { sessionId: string };
  Licenses: undefined;
};
