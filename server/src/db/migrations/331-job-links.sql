-- A party's link to the page that follows a job. The token is kept whole, so that its owner can share it again.
create table job_links (
  job_id uuid not null references jobs on delete cascade,
  owner_id uuid not null references users,
  token text not null unique,
  -- The latest requests that replaced it, whose repeats must not replace it again.
  request_ids uuid[] not null,
  -- When the minute job next asks whether it has ended.
  due_at timestamptz not null,
  created_at timestamptz not null,
  primary key (job_id, owner_id)
);
create index on job_links (owner_id, job_id);
create index on job_links (due_at);
