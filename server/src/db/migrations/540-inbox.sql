alter table notifications
  add column invoice_id uuid,
  -- What happened, where one kind covers several things.
  add column subkind text,
  -- The title without names, for the same uses as plain_body. Null where the title names nobody.
  add column plain_title text;
