export const sharing = `
alter table shares
  add email_to text,
  add revoked_at timestamptz,
  add origin text,
  add sent_by_id uuid,
  add mail_status text check (mail_status in ('queued', 'sent', 'failed')),
  add mail_failure text,
  add answered_at timestamptz;

create table mail_queue (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('link', 'confirmation')),
  record_id uuid not null,
  contact_id uuid not null,
  queued_at timestamptz not null,
  due_at timestamptz not null,
  attempts integer not null default 0,
  is_settled boolean not null default false,
  failure text
);
create index on mail_queue (is_settled, due_at);
`;
