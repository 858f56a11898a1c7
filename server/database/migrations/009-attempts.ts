export const attempts = `
create unlogged table attempts (
  key text primary key,
  count integer not null,
  ends_at timestamptz not null
);
create index on attempts (ends_at);
`;
