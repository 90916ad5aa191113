-- Up Migration

UPDATE notifications SET title = 'You received a ticket' WHERE deduplication_key LIKE 'transfer:%';

UPDATE notifications
SET body = regexp_replace(body, '^.* took back the ticket they sent you', 'The person who sent it has it again')
WHERE kind = 'ticket' AND title LIKE '% was taken back';

UPDATE notifications SET body = regexp_replace(body, '^.* gave you the role', 'You have the role')
WHERE deduplication_key LIKE 'membership %';

UPDATE notifications SET body = regexp_replace(body, '^.* added you as a rep\. ', '')
WHERE deduplication_key LIKE 'sponsor-rep %';
