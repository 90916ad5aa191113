-- Up Migration

-- An edit names the version that it is based on, and is refused when that is stale.
ALTER TABLE organizations ADD version integer NOT NULL DEFAULT 1;
ALTER TABLE ticket_tiers ADD version integer NOT NULL DEFAULT 1;
ALTER TABLE promo_codes ADD version integer NOT NULL DEFAULT 1;
ALTER TABLE custom_fields ADD version integer NOT NULL DEFAULT 1;

CREATE INDEX ON organizations (id) WHERE payout_status = 'pending';

-- When the processor is next asked about a pending payout account.
CREATE TABLE payout_account_polls (
  org_id uuid PRIMARY KEY REFERENCES organizations ON DELETE CASCADE,
  first_polled_at timestamptz NOT NULL,
  next_poll_at timestamptz NOT NULL
);

-- A row exists until every attendee has been notified of the change.
CREATE TABLE event_change_notices (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  has_new_time boolean NOT NULL,
  has_new_location boolean NOT NULL
);

-- Until completed_at is set, the event has orders that are still to be cancelled or refunded.
CREATE TABLE event_cancellations (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  note text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  notified_at timestamptz,
  completed_at timestamptz
);
CREATE INDEX ON event_cancellations (event_id) WHERE completed_at IS NULL;

-- previous_role is null for an invitation, and role is null for a removal.
CREATE TABLE membership_audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  event_id uuid REFERENCES events ON DELETE CASCADE,
  member_id uuid REFERENCES users ON DELETE SET NULL,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  previous_role text,
  role text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON membership_audit_entries (org_id);
