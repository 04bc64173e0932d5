-- A reply often names the customer, so it goes with their account.
update reviews set reply = null
where reply is not null and customer_id in (select id from users where deletion_requested_at is not null);
