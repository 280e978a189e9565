import type { RouteParams } from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
