export function TeamScoringSection(_props: {teamId: string; leagueId: string}) {
  return null;
}
