import accountCircle from '@iconify-icons/mdi/account-circle';
import accountCircleOutline from '@iconify-icons/mdi/account-circle-outline';
import accountGroup from '@iconify-icons/mdi/account-group';
import accountGroupOutline from '@iconify-icons/mdi/account-group-outline';
import homeVariant from '@iconify-icons/mdi/home-variant';
import homeVariantOutline from '@iconify-icons/mdi/home-variant-outline';
import messageText from '@iconify-icons/mdi/message-text';
import messageTextOutline from '@iconify-icons/mdi/message-text-outline';
import trophy from '@iconify-icons/mdi/trophy';
import trophyOutline from '@iconify-icons/mdi/trophy-outline';
import HomeScene from '../scenes/home/HomeScene';
import {defineRoute} from './defineRoute';

export const tabRoutes = {
  // Home is in the main bundle, because it is the first screen.
  Home: {path: '', component: HomeScene, icon: homeVariantOutline, activeIcon: homeVariant},
  Leagues: {
    ...defineRoute('leagues', () => import('../scenes/leagues/LeaguesScene')),
    icon: trophyOutline,
    activeIcon: trophy,
  },
  Teams: {
    ...defineRoute('teams', () => import('../scenes/teams/TeamsScene')),
    icon: accountGroupOutline,
    activeIcon: accountGroup,
  },
  Messages: {
    ...defineRoute('messages', () => import('../scenes/messages/MessagesScene')),
    icon: messageTextOutline,
    activeIcon: messageText,
  },
  Profile: {
    ...defineRoute('profile', () => import('../scenes/profile/ProfileScene')),
    icon: accountCircleOutline,
    activeIcon: accountCircle,
  },
};

export type TabName = keyof typeof tabRoutes;

export const TAB_NAMES = Object.keys(tabRoutes) as TabName[];
