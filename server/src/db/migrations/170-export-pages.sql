-- An export reads a person's messages in order, a page at a time.
drop index messages_sender_id_idx, messages_recipient_id_idx;
create index on messages (sender_id, seq);
create index on messages (recipient_id, seq);
