-- Its owner has deleted it, and it is kept for the operators alone while a report of it is open.
alter table photos add column deleted boolean not null default false;
create index photos_deleted on photos (id) where deleted;

-- Its sender deleted the last that it held. Any other empty message was emptied by an operator.
alter table messages add column emptied_by_sender boolean not null default false;
