export default /* sql */ `
  create table games (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null references leagues on delete cascade,
    home_team_id uuid references teams,
    away_team_id uuid references teams,
    starts_at timestamptz,
    venue text,
    status text not null default 'scheduled'
      check (status in ('scheduled', 'live', 'final', 'forfeit', 'cancelled')),
    home_score integer check (home_score between 0 and 999),
    away_score integer check (away_score between 0 and 999),
    forfeit_team_ids uuid[] not null default '{}',
    round integer check (round >= 1),
    bracket_slot integer check (bracket_slot >= 0),
    bracket_round_count integer check (bracket_round_count >= round),
    next_game_id uuid references games,
    moved_at timestamptz,
    change_reason text,
    version integer not null default 1,
    updated_at timestamptz not null default now(),
    check (home_team_id <> away_team_id),
    check ((bracket_slot is null) = (bracket_round_count is null)),
    check ((status = 'forfeit') = (forfeit_team_ids <> '{}')),
    check (forfeit_team_ids <@ array[home_team_id, away_team_id]),
    constraint games_score_matches_status check (
      case when status in ('live', 'final', 'forfeit')
        then num_nulls(home_team_id, away_team_id, home_score, away_score) = 0
        else num_nonnulls(home_score, away_score) = 0
      end
    ),
    constraint games_bracket_has_winner check (
      bracket_slot is null or status not in ('final', 'forfeit') or home_score <> away_score
    )
  );
  create index on games (league_id, starts_at);
  create index on games (home_team_id, starts_at);
  create index on games (away_team_id, starts_at);
  create index on games (status, starts_at);
  create index on games (next_game_id) where next_game_id is not null;
  create unique index on games (league_id, round, bracket_slot) where bracket_slot is not null;

  create table game_history (
    id uuid primary key default gen_random_uuid(),
    game_id uuid not null references games on delete cascade,
    game_version integer not null,
    actor_id uuid references users on delete set null,
    action text not null check (action in ('entered', 'corrected', 'reopened', 'reset')),
    from_outcome jsonb not null,
    to_outcome jsonb not null,
    created_at timestamptz not null default now(),
    unique (game_id, game_version)
  );

  create table stat_lines (
    game_id uuid not null references games on delete cascade,
    team_id uuid not null references teams,
    user_id uuid references users on delete set null,
    key text not null,
    value integer not null check (value between 0 and 999),
    unique (game_id, team_id, user_id, key)
  );
  create index on stat_lines (user_id);
`;
