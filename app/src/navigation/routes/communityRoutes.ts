import {defineRoute} from '../defineRoute';

export const communityRoutes = {
  Conversation: defineRoute(
    'messages/:channelId',
    () => import('../../scenes/conversation/ConversationScene'),
  ),
  Player: defineRoute('players/:userId', () => import('../../scenes/player/PlayerScene')),
};
