export default /* sql */ `
  create table channels (
    id uuid primary key default gen_random_uuid(),
    team_id uuid unique references teams on delete cascade,
    league_id uuid unique references leagues on delete cascade,
    last_sequence integer not null default 0,
    check (num_nonnulls(team_id, league_id) = 1)
  );

  create table messages (
    channel_id uuid not null references channels on delete cascade,
    sequence integer not null,
    author_id uuid not null references users on delete cascade,
    body text check (char_length(body) between 1 and 2000),
    request_id text,
    created_at timestamptz not null default clock_timestamp(),
    primary key (channel_id, sequence),
    unique (author_id, channel_id, request_id)
  );
  create index on messages (channel_id, sequence) where body is not null;
  create index on messages (author_id, created_at);

  create table read_markers (
    user_id uuid not null references users on delete cascade,
    channel_id uuid not null references channels on delete cascade,
    last_read_sequence integer not null,
    primary key (user_id, channel_id)
  );
  create index on read_markers (channel_id);

  create view channel_members (channel_id, league_id, user_id, source) as
    select channels.id, null::uuid, user_id, 'team'
    from channels
    join team_members using (team_id)
    where left_at is null
  union all
    select channels.id, leagues.id, users.id, 'admin'
    from channels
    join leagues on leagues.id = channels.league_id
    join users using (school_id)
    where is_admin
  union all
    select channels.id, leagues.id, user_id, 'registration'
    from channels
    join leagues on leagues.id = channels.league_id
    join registrations on registrations.league_id = leagues.id
    join team_members on team_members.team_id = registrations.team_id
    where leagues.status <> 'draft'
      and registrations.status in ('pending', 'approved')
      and left_at is null
  union all
    select channels.id, leagues.id, user_id, 'freeAgent'
    from channels
    join leagues on leagues.id = channels.league_id
    join free_agent_posts on free_agent_posts.league_id = leagues.id
    where leagues.status <> 'draft' and active;
`;
