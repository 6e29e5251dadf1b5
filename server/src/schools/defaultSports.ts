import type {CreateSportRequest} from '@pinnie/contract/sports';

export const DEFAULT_SPORTS: CreateSportRequest[] = [
  {name: 'Soccer', icon: 'soccer', statKeys: ['goals', 'assists', 'saves']},
  {name: 'Basketball', icon: 'basketball', statKeys: ['points', 'rebounds', 'assists']},
  {name: 'Volleyball', icon: 'volleyball', statKeys: ['kills', 'aces', 'blocks']},
  {name: 'Flag football', icon: 'football', statKeys: ['touchdowns', 'interceptions']},
  {name: 'Softball', icon: 'baseball', statKeys: ['runs', 'hits']},
  {name: 'Ultimate', icon: 'disc', statKeys: ['goals', 'assists']},
  {name: 'Dodgeball', icon: 'dodgeball', statKeys: ['hits', 'catches']},
  {name: 'Tennis', icon: 'tennis', statKeys: ['aces']},
];
