export default /* sql */ `
  create table teams (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null references schools,
    name text not null,
    open_to_requests boolean not null default true,
    join_code uuid not null unique default gen_random_uuid(),
    forming_league_id uuid references leagues on delete set null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null default now(),
    deleted_at timestamptz
  );
  create index on teams (forming_league_id);
  create index on teams (created_by);
  create index on teams (id) where deleted_at is not null;

  create table team_members (
    id uuid primary key default gen_random_uuid(),
    team_id uuid not null references teams on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null check (role in ('captain', 'player')),
    jersey integer check (jersey between 0 and 999),
    joined_at timestamptz not null default clock_timestamp(),
    left_at timestamptz
  );
  create unique index on team_members (team_id, user_id) where left_at is null;
  create index on team_members (team_id);
  create index on team_members (user_id);

  create table join_requests (
    id uuid primary key default gen_random_uuid(),
    team_id uuid not null references teams on delete cascade,
    user_id uuid not null references users on delete cascade,
    sender_id uuid references users on delete set null,
    direction text not null check (direction in ('request', 'invite')),
    status text not null default 'pending'
      check (status in ('pending', 'accepted', 'declined', 'cancelled')),
    created_at timestamptz not null default now()
  );
  create unique index on join_requests (team_id, user_id) where status = 'pending';
  create index on join_requests (user_id);
  create index on join_requests (sender_id, created_at);

  create table registrations (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null references leagues on delete cascade,
    team_id uuid not null references teams on delete cascade,
    status text not null default 'pending'
      check (status in ('pending', 'approved', 'rejected', 'withdrawn')),
    division_id uuid references divisions on delete set null,
    seed integer check (seed >= 1),
    rejection_reason text,
    created_at timestamptz not null default now(),
    unique (league_id, team_id)
  );
  create index on registrations (team_id);

  create table free_agent_posts (
    id uuid primary key default gen_random_uuid(),
    league_id uuid not null references leagues on delete cascade,
    user_id uuid not null references users on delete cascade,
    position text not null,
    skill integer not null check (skill between 1 and 5),
    note text not null check (char_length(note) <= 280),
    active boolean not null default true,
    created_at timestamptz not null default now(),
    unique (league_id, user_id)
  );
  create index on free_agent_posts (user_id);
`;
