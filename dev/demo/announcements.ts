import type {DemoCampus} from './demoCampus';

export async function seedAnnouncements(
  _campus: DemoCampus,
  _leagueIds: Record<
    'soccerId' | 'footballId' | 'playoffsId' | 'basketballId' | 'volleyballId',
    string
  >,
): Promise<void> {}
