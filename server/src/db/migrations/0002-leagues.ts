export default /* sql */ `
  create table sports (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null references schools on delete cascade,
    name text not null,
    icon text not null,
    stat_keys text[] not null
  );
  create unique index sports_name_key on sports (school_id, lower(name));

  create table leagues (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null references schools,
    sport_id uuid not null references sports,
    parent_league_id uuid references leagues on delete set null,
    name text not null,
    type text not null check (type in ('league', 'tournament')),
    status text not null default 'draft'
      check (status in ('draft', 'registration', 'active', 'completed')),
    season text not null,
    reg_opens date not null,
    reg_closes date not null,
    roster_min integer not null,
    roster_max integer not null,
    max_teams integer not null check (max_teams between 2 and 256),
    points_win integer not null default 2,
    points_tie integer not null default 1,
    points_loss integer not null default 0,
    game_minutes integer not null default 60 check (game_minutes > 0),
    completed_at timestamptz,
    created_at timestamptz not null default now(),
    check (reg_opens <= reg_closes),
    check (1 <= roster_min and roster_min <= roster_max and roster_max <= 100),
    check ((status = 'completed') = (completed_at is not null))
  );
  create index on leagues (school_id);
  create index on leagues (sport_id);
  create index on leagues (parent_league_id) where parent_league_id is not null;

  create table divisions (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null references leagues on delete cascade,
    name text not null
  );
  create index on divisions (league_id);

  create table announcements (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null references leagues on delete cascade,
    author_id uuid references users on delete set null,
    title text not null check (char_length(title) between 1 and 80),
    body text not null check (char_length(body) between 1 and 2000),
    created_at timestamptz not null default now(),
    edited_at timestamptz
  );
  create index on announcements (league_id, created_at, id);
  create index on announcements (author_id);
`;
