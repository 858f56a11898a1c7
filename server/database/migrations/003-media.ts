export const media = `
create table media (
  id uuid primary key,
  created_at timestamptz not null,
  kind text not null check (kind in ('image', 'video', 'pdf')),
  -- The content type of each stored version: full, and for an image thumb and display.
  types jsonb not null
);
`;
