-- Up Migration

CREATE TABLE sms_deliveries (LIKE email_deliveries INCLUDING ALL);

-- A number that replied STOP. It belongs to no account, and only a START reply removes it.
CREATE TABLE sms_opt_outs (phone text PRIMARY KEY);

-- The segments that count against an organization's quota for one UTC day.
CREATE TABLE sms_usage (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  usage_date date NOT NULL,
  segment_count integer NOT NULL,
  PRIMARY KEY (org_id, usage_date)
);

CREATE TABLE notification_preferences (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  allows_sms boolean NOT NULL
);

CREATE FUNCTION hash_email(email text) RETURNS bytea LANGUAGE sql STABLE PARALLEL SAFE
  RETURN sha256(convert_to(email, 'UTF8'));

-- Keyed by the address's hash, so that the choice outlives the account without retaining the address.
CREATE TABLE email_opt_outs (
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  email_hash bytea NOT NULL,
  PRIMARY KEY (org_id, email_hash)
);

ALTER TABLE notifications ADD COLUMN sequence_number bigint GENERATED ALWAYS AS IDENTITY;
CREATE INDEX ON notifications (user_id, sequence_number);
CREATE INDEX ON notifications (deduplication_key) WHERE kind = 'post';

CREATE TABLE posts (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  body text NOT NULL,
  pushed boolean NOT NULL,
  created_at timestamptz NOT NULL,
  edited_at timestamptz
);
CREATE INDEX ON posts (event_id, sequence_number);

CREATE TABLE post_reads (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON post_reads (user_id);

CREATE TABLE broadcasts (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  channel text NOT NULL CHECK (channel IN ('email', 'sms', 'push')),
  audience text NOT NULL CHECK (audience IN ('all', 'tier', 'checked_in', 'not_checked_in')),
  -- A 'tier' audience whose tier was deleted is empty.
  tier_id uuid REFERENCES ticket_tiers ON DELETE SET NULL,
  subject text NOT NULL,
  body text NOT NULL,
  status text NOT NULL CHECK (status IN ('draft', 'scheduled', 'sending', 'sent', 'failed')),
  send_at timestamptz CHECK (status = 'draft' OR send_at IS NOT NULL),
  recipient_count integer NOT NULL DEFAULT 0,
  sent_count integer NOT NULL DEFAULT 0,
  skipped_count integer NOT NULL DEFAULT 0,
  failed_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON broadcasts (event_id);
CREATE INDEX ON broadcasts (status, send_at) WHERE status IN ('scheduled', 'sending');

-- A recipient who is still owed an email or SMS. next_attempt_at is null after the last failed attempt.
CREATE TABLE broadcast_deliveries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  broadcast_id uuid NOT NULL REFERENCES broadcasts ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  address text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz,
  UNIQUE (address, broadcast_id)
);
CREATE INDEX ON broadcast_deliveries (broadcast_id, next_attempt_at);
CREATE INDEX ON broadcast_deliveries (user_id);
