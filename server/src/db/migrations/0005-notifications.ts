export default /* sql */ `
  create table notifications (
    id bigserial primary key,
    kind text not null check (kind in ('posted', 'moved', 'scored', 'announcement', 'team')),
    text text not null,
    topic text not null,
    game_id uuid references games on delete cascade,
    announcement_id uuid references announcements on delete cascade,
    team_id uuid references teams on delete cascade,
    league_id uuid references leagues on delete cascade,
    named_user_id uuid references users on delete cascade,
    starts_at timestamptz,
    batch_id uuid,
    batch_summary text,
    is_pushed boolean not null default false,
    created_at timestamptz not null default now()
  );
  create index on notifications (id) where not is_pushed;
  create index on notifications (game_id) where game_id is not null;
  create index on notifications (announcement_id) where announcement_id is not null;
  create index on notifications (batch_id) where batch_id is not null;
  create index on notifications (named_user_id) where named_user_id is not null;

  create table notification_recipients (
    user_id uuid not null references users on delete cascade,
    notification_id bigint not null references notifications on delete cascade,
    read_at timestamptz,
    email_due_at timestamptz,
    primary key (user_id, notification_id)
  );
  create index on notification_recipients (notification_id);
  create index on notification_recipients (email_due_at) where email_due_at is not null;
`;
