import {buildGame} from '../fixtures';

export const schedulingRoutes = {
  'GET /games/makeups': () => [buildGame({status: 'cancelled', changeReason: 'Lightning'})],
};
