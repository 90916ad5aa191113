-- Up Migration

-- Formats a timestamp inside a JSON aggregate as the API does elsewhere.
CREATE FUNCTION format_timestamp(instant timestamptz) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
  RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE FUNCTION build_file_url(file_id uuid) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN '/files/' || file_id::text;

-- An invitation or transfer creates the user; auth_provider stays null until their first sign-in.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE CHECK (email = lower(email)),
  name text NOT NULL DEFAULT '',
  phone text,
  auth_provider text CHECK (auth_provider IN ('apple', 'google', 'email')),
  push_token text,
  created_at timestamptz NOT NULL
);

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  encrypted_refresh_token bytea,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

CREATE TABLE auth_sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (user_id);

CREATE TABLE email_challenges (
  link_token_hash bytea PRIMARY KEY,
  email text NOT NULL,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON email_challenges (email);

-- The token is the state sent to the provider or, once user_id is set, the app's authorization code.
CREATE TABLE oauth_flows (
  token_hash bytea PRIMARY KEY,
  provider text NOT NULL,
  client_state text NOT NULL,
  client_code_challenge text NOT NULL,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- link_path is set once the link has been used.
CREATE TABLE claim_links (
  token_hash bytea PRIMARY KEY,
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  invited_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  claimed_by uuid REFERENCES users ON DELETE CASCADE,
  link_path text
);

-- The layout that rate-limiter-flexible expects.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  route text NOT NULL,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  entity_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, route, key)
);
CREATE INDEX ON idempotency_keys (created_at);

-- The outbox: a row exists until its email is sent or abandoned.
CREATE TABLE email_deliveries (
  id uuid PRIMARY KEY,
  encrypted_message bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON email_deliveries (next_attempt_at);

CREATE TABLE files (
  id uuid PRIMARY KEY,
  uploaded_by uuid REFERENCES users ON DELETE SET NULL,
  content_type text NOT NULL,
  byte_count integer NOT NULL,
  width integer,
  height integer,
  created_at timestamptz NOT NULL
);

CREATE TABLE organizations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('nonprofit', 'school', 'association', 'other')),
  contact_email text,
  tax_id text,
  logo_file_id uuid REFERENCES files,
  discount_verified boolean NOT NULL DEFAULT false,
  plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'paid')),
  trial_ends_at timestamptz,
  payout_account_id text UNIQUE,
  payout_status text NOT NULL DEFAULT 'none' CHECK (payout_status IN ('none', 'pending', 'active')),
  created_at timestamptz NOT NULL,
  CHECK ((payout_account_id IS NULL) = (payout_status = 'none'))
);

-- Every order updates sold, so pages keep room for in-place row versions.
CREATE TABLE events (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  code text NOT NULL UNIQUE,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'cancelled')),
  title text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('conference', 'gala', 'meeting', 'webinar', 'fundraiser')),
  description text NOT NULL DEFAULT '',
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  timezone text NOT NULL,
  venue text NOT NULL,
  address text NOT NULL DEFAULT '',
  latitude double precision,
  longitude double precision,
  join_url text,
  cover_file_id uuid REFERENCES files,
  map_file_id uuid REFERENCES files,
  currency text NOT NULL CHECK (length(currency) = 3),
  requires_approval boolean NOT NULL DEFAULT false,
  capacity integer,
  sold integer NOT NULL DEFAULT 0 CHECK (sold >= 0),
  version integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  UNIQUE (id, org_id),
  CONSTRAINT events_period CHECK (ends_at > starts_at),
  CONSTRAINT events_capacity CHECK (sold <= coalesce(capacity, 100000))
) WITH (fillfactor = 50);
CREATE INDEX ON events (org_id);

CREATE TABLE event_signing_keys (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  key_id bytea NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  encrypted_private_key bytea NOT NULL
);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  org_id uuid NOT NULL REFERENCES organizations,
  event_id uuid,
  role text NOT NULL CHECK (role IN ('owner', 'admin', 'staff', 'reviewer', 'sponsor')),
  staff_pin_hash text,
  created_at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (user_id, org_id, event_id, role),
  CONSTRAINT memberships_event FOREIGN KEY (event_id, org_id) REFERENCES events (id, org_id) ON DELETE CASCADE,
  CONSTRAINT memberships_owner_scope CHECK (role <> 'owner' OR event_id IS NULL)
);
CREATE INDEX ON memberships (org_id);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  event_id uuid REFERENCES events ON DELETE CASCADE,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  link_path text NOT NULL,
  deduplication_key text,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (user_id, deduplication_key)
);

CREATE TABLE ticket_tiers (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  position integer GENERATED BY DEFAULT AS IDENTITY,
  name text NOT NULL,
  description text NOT NULL DEFAULT '',
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  goods_value_cents integer CHECK (goods_value_cents >= 0),
  capacity integer,
  sold integer NOT NULL DEFAULT 0 CHECK (sold >= 0),
  sales_end timestamptz,
  is_archived boolean NOT NULL DEFAULT false,
  CONSTRAINT ticket_tiers_capacity CHECK (sold <= capacity)
) WITH (fillfactor = 50);
CREATE INDEX ON ticket_tiers (event_id);

CREATE TABLE promo_codes (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  code text NOT NULL CHECK (code = upper(code)),
  percent_off integer CHECK (percent_off BETWEEN 1 AND 100),
  amount_off_cents integer CHECK (amount_off_cents > 0),
  max_uses integer,
  used integer NOT NULL DEFAULT 0 CHECK (used >= 0),
  expires_at timestamptz,
  is_archived boolean NOT NULL DEFAULT false,
  CHECK ((percent_off IS NULL) <> (amount_off_cents IS NULL)),
  CONSTRAINT promo_codes_max_uses CHECK (used <= max_uses)
) WITH (fillfactor = 50);
CREATE UNIQUE INDEX promo_codes_code ON promo_codes (event_id, code) WHERE NOT is_archived;

CREATE TABLE custom_fields (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  position integer GENERATED BY DEFAULT AS IDENTITY,
  label text NOT NULL,
  type text NOT NULL CHECK (type IN ('text', 'choice', 'checkbox')),
  scope text NOT NULL CHECK (scope IN ('order', 'ticket')),
  required boolean NOT NULL,
  options text[] NOT NULL,
  is_archived boolean NOT NULL DEFAULT false
);
CREATE INDEX ON custom_fields (event_id);

CREATE TABLE orders (
  id uuid PRIMARY KEY,
  reference text NOT NULL,
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  -- 'manual' orders are entered by the event's team and are exempt from the per-user quotas.
  source text NOT NULL CHECK (source IN ('online', 'manual')),
  buyer_name text NOT NULL,
  buyer_email text,
  tier_id uuid NOT NULL REFERENCES ticket_tiers,
  qty integer NOT NULL CHECK (qty BETWEEN 1 AND 10),
  -- The seats that this order contributes to its tier's and event's sold.
  seat_count integer NOT NULL CHECK (seat_count BETWEEN 0 AND qty),
  promo_id uuid REFERENCES promo_codes,
  unit_price_cents integer NOT NULL,
  unit_goods_value_cents integer,
  discount_cents integer NOT NULL CHECK (discount_cents >= 0),
  total_cents integer NOT NULL CHECK (total_cents >= 0),
  currency text NOT NULL,
  status text NOT NULL CHECK (status IN
    ('pending_approval', 'awaiting_payment', 'paid', 'confirmed', 'rejected', 'refunded', 'cancelled')),
  cancellation_reason text CHECK (cancellation_reason IN ('expired', 'buyer', 'organizer', 'event_cancelled')),
  status_note text,
  answers jsonb NOT NULL,
  holder_names text[] NOT NULL,
  ticket_answers jsonb NOT NULL,
  expires_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK (total_cents = unit_price_cents * qty - discount_cents),
  CHECK ((status = 'awaiting_payment') = (expires_at IS NOT NULL))
);
CREATE INDEX ON orders (event_id, created_at);
CREATE INDEX ON orders (user_id);
CREATE INDEX ON orders (expires_at) WHERE expires_at IS NOT NULL;

CREATE TABLE order_quotas (
  event_id uuid NOT NULL,
  user_id uuid NOT NULL,
  open_order_count integer NOT NULL CONSTRAINT order_quotas_open_orders CHECK (open_order_count <= 3),
  free_ticket_count integer NOT NULL CONSTRAINT order_quotas_free_tickets CHECK (free_ticket_count <= 30),
  PRIMARY KEY (user_id, event_id)
);

-- What happened to an order after its creation, and who did it; actor_id is null for the system.
CREATE TABLE order_audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  action text NOT NULL,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  note text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON order_audit_entries (order_id);

CREATE TABLE tickets (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  -- Zero-based index within the order, and into orders.ticket_answers.
  position integer NOT NULL,
  event_id uuid NOT NULL REFERENCES events,
  tier_id uuid NOT NULL REFERENCES ticket_tiers,
  holder_user_id uuid REFERENCES users ON DELETE SET NULL,
  holder_name text NOT NULL,
  code text NOT NULL,
  revision integer NOT NULL DEFAULT 0 CHECK (revision BETWEEN 0 AND 65535),
  qr_token text NOT NULL,
  status text NOT NULL DEFAULT 'valid' CHECK (status IN ('valid', 'checked_in', 'void')),
  checked_in_at timestamptz,
  checked_in_by uuid REFERENCES users ON DELETE SET NULL,
  -- The change cursor: the last transaction that wrote the row.
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  created_at timestamptz NOT NULL,
  UNIQUE (order_id, position),
  UNIQUE (event_id, code)
);
CREATE INDEX ON tickets (holder_user_id, event_id);
CREATE INDEX ON tickets (event_id, change_xid);

CREATE FUNCTION set_change_xid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.change_xid := pg_current_xact_id();
  RETURN NEW;
END $$;
CREATE TRIGGER tickets_change_xid BEFORE UPDATE ON tickets FOR EACH ROW EXECUTE FUNCTION set_change_xid();

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organizations,
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  payer_name text NOT NULL,
  payer_email text,
  purpose text NOT NULL CHECK (purpose IN ('order', 'donation', 'auction', 'raffle', 'sponsorship')),
  -- The ID of the order, donation or other purchase, by purpose.
  purchase_id uuid NOT NULL,
  description text NOT NULL,
  method text NOT NULL CHECK (method IN ('card', 'cash', 'check')),
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  goods_value_cents integer,
  currency text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'processing', 'succeeded', 'failed', 'cancelled')),
  -- A succeeded payment that is not fulfilled has a refund for its whole amount.
  is_fulfilled boolean NOT NULL DEFAULT false CHECK (NOT is_fulfilled OR status = 'succeeded'),
  checkout_url text,
  expires_at timestamptz,
  next_reconciliation_at timestamptz,
  succeeded_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX payments_one_open ON payments (purchase_id) WHERE status IN ('open', 'processing');
CREATE UNIQUE INDEX payments_one_fulfilled ON payments (purchase_id) WHERE is_fulfilled;
CREATE INDEX ON payments (purchase_id);
CREATE INDEX ON payments (event_id);
CREATE INDEX ON payments (org_id);
CREATE INDEX ON payments (user_id);
CREATE INDEX ON payments (next_reconciliation_at) WHERE next_reconciliation_at IS NOT NULL;

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id uuid NOT NULL REFERENCES payments,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  -- A failed refund stays owed: it counts against the payment's refundable amount.
  status text NOT NULL CHECK (status IN ('pending', 'succeeded', 'failed')),
  origin text NOT NULL CHECK (origin IN ('turnout', 'processor', 'dispute')),
  processor_reference text NOT NULL DEFAULT gen_random_uuid()::text,
  requested_by uuid REFERENCES users ON DELETE SET NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (payment_id, processor_reference),
  CHECK ((status = 'pending') = (next_attempt_at IS NOT NULL))
);
CREATE INDEX ON refunds (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
