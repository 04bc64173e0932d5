-- Finds "16-18" for someone who types 18, and "37-18" for 3718.
create index hyphenated_houses on houses (street_id, number) where label like '%-%';
