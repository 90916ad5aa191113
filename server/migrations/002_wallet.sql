-- Up Migration

-- A row exists while a guest holds the ticket. recipient_email is the address that the buyer typed, which
-- differs from the recipient's own when another account used the claim link.
CREATE TABLE ticket_transfers (
  id uuid PRIMARY KEY,
  ticket_id uuid NOT NULL UNIQUE REFERENCES tickets ON DELETE CASCADE,
  recipient_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_email text NOT NULL,
  is_void_notification_due boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON ticket_transfers (recipient_user_id);
CREATE INDEX ON ticket_transfers (id) WHERE is_void_notification_due;

CREATE FUNCTION mark_transfer_voided() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE ticket_transfers SET is_void_notification_due = true WHERE ticket_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER tickets_transfer_voided AFTER UPDATE OF status ON tickets FOR EACH ROW
  WHEN (NEW.revision > 0 AND NEW.status = 'void' AND OLD.status <> 'void')
  EXECUTE FUNCTION mark_transfer_voided();

-- One row for each revision of a ticket whose pass was downloaded. It describes the content last served.
CREATE TABLE wallet_passes (
  serial_number text PRIMARY KEY,
  ticket_id uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
  revision integer NOT NULL,
  content_hash text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  modified_at timestamptz NOT NULL
);
CREATE INDEX ON wallet_passes (ticket_id);

CREATE TABLE wallet_registrations (
  device_identifier text NOT NULL,
  serial_number text NOT NULL REFERENCES wallet_passes ON DELETE CASCADE,
  push_token text NOT NULL,
  -- The last transaction that changed what the pass shows.
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  attempt_count integer NOT NULL DEFAULT 0,
  -- Set while an update signal is pending.
  next_attempt_at timestamptz,
  PRIMARY KEY (device_identifier, serial_number)
);
CREATE INDEX ON wallet_registrations (serial_number);
CREATE INDEX ON wallet_registrations (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

-- Lets the trigger skip, without a query, a ticket that no device has registered.
ALTER TABLE tickets ADD has_registered_pass boolean NOT NULL DEFAULT false;
CREATE INDEX ON tickets (event_id) WHERE has_registered_pass;

-- '-infinity' here and 'epoch' below are both due at once; one ticket's signal precedes a whole event's.
CREATE FUNCTION mark_ticket_pass_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE wallet_registrations SET change_xid = pg_current_xact_id(), attempt_count = 0, next_attempt_at = '-infinity'
  WHERE serial_number = (SELECT serial_number FROM wallet_passes WHERE ticket_id = OLD.id AND revision = OLD.revision);
  RETURN NULL;
END $$;

CREATE FUNCTION mark_event_passes_changed() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  event_ids uuid[];
  changed_tier_id uuid;
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'events' THEN event_ids := ARRAY[NEW.id];
    WHEN 'ticket_tiers' THEN event_ids := ARRAY[NEW.event_id]; changed_tier_id := NEW.id;
    WHEN 'organizations' THEN event_ids := ARRAY(SELECT id FROM events WHERE org_id = NEW.id);
  END CASE;
  UPDATE wallet_registrations
  SET change_xid = pg_current_xact_id(), attempt_count = 0, next_attempt_at = least(next_attempt_at, 'epoch')
  WHERE serial_number IN (
    SELECT serial_number
    FROM tickets JOIN wallet_passes ON ticket_id = tickets.id AND wallet_passes.revision = tickets.revision
    WHERE has_registered_pass AND event_id = ANY(event_ids) AND status <> 'void'
      AND tier_id = coalesce(changed_tier_id, tier_id));
  RETURN NULL;
END $$;

-- These triggers list the mutable columns that findPassSource reads.
CREATE TRIGGER tickets_pass_changed
  AFTER UPDATE OF status, holder_name, holder_user_id, tier_id, code, revision ON tickets FOR EACH ROW
  WHEN (NEW.has_registered_pass AND (OLD.status, OLD.holder_name, OLD.holder_user_id, OLD.tier_id, OLD.code, OLD.revision)
    IS DISTINCT FROM (NEW.status, NEW.holder_name, NEW.holder_user_id, NEW.tier_id, NEW.code, NEW.revision))
  EXECUTE FUNCTION mark_ticket_pass_changed();

CREATE TRIGGER events_pass_changed
  AFTER UPDATE OF status, code, title, kind, starts_at, ends_at, timezone, venue, address, latitude, longitude,
    join_url, cover_file_id ON events FOR EACH ROW
  WHEN ((OLD.status, OLD.code, OLD.title, OLD.kind, OLD.starts_at, OLD.ends_at, OLD.timezone, OLD.venue, OLD.address,
      OLD.latitude, OLD.longitude, OLD.join_url, OLD.cover_file_id)
    IS DISTINCT FROM (NEW.status, NEW.code, NEW.title, NEW.kind, NEW.starts_at, NEW.ends_at, NEW.timezone, NEW.venue,
      NEW.address, NEW.latitude, NEW.longitude, NEW.join_url, NEW.cover_file_id))
  EXECUTE FUNCTION mark_event_passes_changed();

CREATE TRIGGER ticket_tiers_pass_changed AFTER UPDATE OF name ON ticket_tiers FOR EACH ROW
  WHEN (OLD.name <> NEW.name)
  EXECUTE FUNCTION mark_event_passes_changed();

CREATE TRIGGER organizations_pass_changed AFTER UPDATE OF name, contact_email, logo_file_id ON organizations FOR EACH ROW
  WHEN ((OLD.name, OLD.contact_email, OLD.logo_file_id) IS DISTINCT FROM (NEW.name, NEW.contact_email, NEW.logo_file_id))
  EXECUTE FUNCTION mark_event_passes_changed();
