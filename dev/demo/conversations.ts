import type {DemoCampus, DemoTeam} from './demoCampus';

export async function seedConversations(
  _campus: DemoCampus,
  _leagues: {
    soccer: {leagueId: string; teams: DemoTeam[]};
    football: {playoffsId: string; teams: DemoTeam[]};
  },
): Promise<void> {}
