-- Up Migration

ALTER TABLE claim_links ADD COLUMN title text NOT NULL DEFAULT 'You’re invited';
ALTER TABLE claim_links ALTER COLUMN title DROP DEFAULT;
