export const accounts: string[] = [
  `create table "signInCodes" (
    phone text primary key, "codeHash" text, "expiresAt" text,
    "wrongTries" integer not null default 0, "lockedUntil" text,
    requests integer not null default 0, "requestsSince" text
  )`,
  `create table users (id uuid primary key, phone text not null unique, "createdAt" text not null)`,
  `create table shops (
    id uuid primary key, revision integer not null,
    "lettersGiven" integer not null default 0, "createdAt" text not null
  )`,
  `create table members (
    id uuid primary key, "shopId" uuid not null references shops,
    "userId" uuid not null references users, name text, role text not null,
    perms text not null, status text not null, "createdAt" text not null
  )`,
  `create unique index "oneShopAtATime" on members ("userId") where status <> 'removed'`,
  `create index "membersByShop" on members ("shopId")`,
  `create table sessions (
    id uuid primary key, "tokenHash" text not null unique,
    "userId" uuid not null references users, "memberId" uuid references members,
    "billLetter" text, "createdAt" text not null
  )`,
  `create index "sessionsByUser" on sessions ("userId")`,
  // A writer holds its shop's row, so a foreign key would only look that up again for every change.
  `create table changes (
    "shopId" uuid not null, revision integer not null, "opId" uuid not null,
    "tableName" text not null, "recordId" uuid not null, superseded smallint not null,
    body bytea not null,
    primary key ("shopId", revision)
  )`,
  `create unique index "changesByOp" on changes ("shopId", "opId")`,
  `create index "changesByRecord" on changes ("shopId", "recordId", revision)`,
];
