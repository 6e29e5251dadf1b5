export function TeamRecordCard(_props: {teamId: string; leagueId: string}) {
  return null;
}
