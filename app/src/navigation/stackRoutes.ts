import type {NavigatorScreenParams} from '@react-navigation/native';
import type {ParamList} from './defineRoute';
import {accountRoutes} from './routes/accountRoutes';
import {communityRoutes} from './routes/communityRoutes';
import {competitionRoutes} from './routes/competitionRoutes';
import {consoleRoutes} from './routes/consoleRoutes';
import {schedulingRoutes} from './routes/schedulingRoutes';
import {teamRoutes} from './routes/teamRoutes';
import type {TabName} from './tabRoutes';

/** The screens that open above the tabs. */
export const stackRoutes = {
  ...accountRoutes,
  ...communityRoutes,
  ...competitionRoutes,
  ...consoleRoutes,
  ...schedulingRoutes,
  ...teamRoutes,
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    interface RootParamList extends ParamList<typeof stackRoutes> {
      Tabs: NavigatorScreenParams<Record<TabName, undefined>>;
    }
  }
}
