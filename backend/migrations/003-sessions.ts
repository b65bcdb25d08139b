export const sessions: string[] = [
  `alter table sessions add column device text`,
  `alter table sessions add column "lastSeenAt" text not null default ''`,
  `update sessions set "lastSeenAt" = "createdAt"`,
  `alter table sessions add column status text not null default 'signedIn'`,
  `create table "desktopSessions" (
    id uuid primary key, "tokenHash" text not null unique, "nonceHash" text not null unique,
    status text not null, browser text, system text,
    "memberId" uuid references members, "linkedBy" uuid references sessions,
    "createdAt" text not null, "lastUsedAt" text not null, "expiresAt" text not null
  )`,
  `create index "desktopSessionsByMember" on "desktopSessions" ("memberId")`,
  `create index "desktopSessionsByPhone" on "desktopSessions" ("linkedBy")`,
  `create index "desktopSessionsByExpiry" on "desktopSessions" ("expiresAt")`,
];
