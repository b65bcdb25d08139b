import type {Migration} from '../sqlite';

export const sync: Migration = [
  `alter table outbox drop column tries`,
  `alter table outbox add column baseVersionId text`,
  `alter table outbox add column resent integer not null default 0`,
  `update outbox set baseVersionId = (
    select versionId from versions
    where versions.recordId = outbox.recordId and versions.updatedAt = outbox.baseUpdatedAt
  ) where baseUpdatedAt is not null`,
  `create index outboxByRecord on outbox (recordId)`,

  `create table sentOps (
    seq integer primary key, id text not null, tableName text not null, recordId text not null,
    baseUpdatedAt text, baseVersionId text, payload text not null, sentAt text not null
  )`,
  `create index sentOpsByAge on sentOps (sentAt)`,
  `create table refusedOps (
    seq integer, id text primary key, tableName text not null, recordId text not null,
    baseUpdatedAt text, baseVersionId text, payload text not null,
    resent integer not null default 0, code text not null, displaced text
  )`,

  `create table photoJobs (
    storagePath text primary key, job text not null,
    tries integer not null default 0, dueAt integer not null default 0
  )`,
  `insert into photoJobs (storagePath, job)
    select body ->> 'storagePath', 'upload' from attachments
    union select body ->> 'logoUrl', 'upload' from shops where body ->> 'logoUrl' is not null`,

  // Books that were written on this phone are all here, and open without waiting for a restore.
  `insert into keptValues (key, value)
    select 'sync', '{"isWhole":true}' where exists (select 1 from outbox)`,
];
