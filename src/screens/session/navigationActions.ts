import { CommonActions, type NavigationAction } from '@react-navigation/native';

export const RETURN_HOME = CommonActions.navigate('Home', undefined, { pop: true });

export function buildBaselineSetupAction(activityId: string): NavigationAction {
  return CommonActions.reset({
    routes: [{ name: 'Home' }, { name: 'BaselineSetup', params: { activityId } }],
  });
}
