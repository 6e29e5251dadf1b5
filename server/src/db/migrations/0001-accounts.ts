export default /* sql */ `
  create table schools (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    time_zone text not null,
    created_at timestamptz not null default now()
  );
  create unique index schools_name_key on schools (lower(name));

  create table school_domains (
    domain text not null check (domain = lower(domain)),
    school_id uuid not null references schools on delete cascade,
    primary key (domain, school_id)
  );

  create table oidc_providers (
    domain text primary key,
    issuer text not null,
    client_id text not null,
    client_secret text
  );

  create table users (
    id uuid primary key default gen_random_uuid(),
    school_id uuid references schools,
    email text not null unique check (email = lower(email)),
    display_name text not null default '',
    search_name text collate "C" not null default '',
    photo_url text,
    is_admin boolean not null default false,
    push_token text,
    notify_prefs jsonb not null default
      '{"posted": true, "moved": true, "scored": true, "announcements": true, "email": true}',
    created_at timestamptz not null default now(),
    check (not is_admin or school_id is not null)
  );
  create index on users (school_id) where is_admin;
  create index on users (school_id, search_name, id);

  create table photos (
    user_id uuid primary key references users on delete cascade,
    id uuid not null unique,
    jpeg bytea not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    token_hash text not null unique,
    last_used_at timestamptz not null default now()
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    id uuid primary key default gen_random_uuid(),
    email text not null,
    code_hash text not null,
    attempt_count integer not null default 0,
    is_active boolean not null,
    created_at timestamptz not null default now()
  );
  create index on sign_in_codes (email, created_at);

  create table sso_attempts (
    state text primary key,
    domain text not null references oidc_providers on delete cascade,
    pkce_verifier text not null,
    nonce text not null,
    device_secret_hash text not null,
    return_url text not null,
    verified_email text,
    code_hash text unique,
    created_at timestamptz not null default now(),
    check ((verified_email is null) = (code_hash is null))
  );
`;
