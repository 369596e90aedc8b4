import type { RootStackParamList } from './routes';

// Types `useNavigation()` in screens, which must not import the navigation layer.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
