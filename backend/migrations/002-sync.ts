export const sync: string[] = [
  `alter table shops add column "epochSeed" text not null default ''`,
  `alter table changes add column replaced smallint not null default 0`,
  `alter table changes add column overrules uuid`,
  `alter table changes add column "entryId" uuid`,
  `alter table changes add column "storagePath" text`,
  `create index "changesByEntry" on changes ("shopId", "entryId") where "entryId" is not null`,
  `create index "changesByPhoto" on changes ("shopId", "storagePath", revision)
    where "storagePath" is not null`,
];
