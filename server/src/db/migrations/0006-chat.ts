export default /* sql */ `
  create table channels (
    id uuid primary key default gen_random_uuid(),
    team_id uuid unique references teams on delete cascade,
    league_id uuid unique references leagues on delete cascade,
    check (num_nonnulls(team_id, league_id) = 1)
  );
`;
