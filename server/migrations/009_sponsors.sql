-- Up Migration

CREATE TABLE sponsor_packages (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  name text NOT NULL,
  price_cents integer NOT NULL CHECK (price_cents > 0),
  goods_value_cents integer CHECK (goods_value_cents >= 0),
  benefits text NOT NULL DEFAULT '',
  quantity integer CHECK (quantity > 0),
  lead_scanning boolean NOT NULL DEFAULT false,
  is_archived boolean NOT NULL DEFAULT false
);
CREATE INDEX ON sponsor_packages (event_id);

-- A sponsor is the purchase of a sponsorship payment. The event page shows only the accepted_* columns.
CREATE TABLE sponsors (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  package_id uuid NOT NULL REFERENCES sponsor_packages ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'awaiting_payment' CHECK (status IN ('awaiting_payment', 'paid', 'refunded')),
  name text NOT NULL,
  logo_file_id uuid REFERENCES files,
  website_url text NOT NULL DEFAULT '',
  version integer NOT NULL DEFAULT 1,
  review_status text NOT NULL DEFAULT 'pending' CHECK (review_status IN ('pending', 'accepted', 'declined')),
  review_note text NOT NULL DEFAULT '',
  accepted_name text,
  accepted_logo_file_id uuid REFERENCES files,
  accepted_website_url text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sponsors (event_id);
CREATE INDEX ON sponsors (package_id);

CREATE TABLE sponsor_reps (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sponsor_id uuid NOT NULL REFERENCES sponsors ON DELETE CASCADE,
  membership_id uuid NOT NULL REFERENCES memberships ON DELETE CASCADE,
  UNIQUE (sponsor_id, membership_id)
);
CREATE INDEX ON sponsor_reps (membership_id);

-- holder_user_id and name are those at the scan, so a later transfer never exposes the next holder.
-- person_id is holder_user_id, or ticket_id for a ticket that the holder keeps in a guest's name.
CREATE TABLE leads (
  id uuid PRIMARY KEY,
  sponsor_id uuid NOT NULL REFERENCES sponsors ON DELETE CASCADE,
  sponsor_membership_id uuid REFERENCES memberships ON DELETE SET NULL,
  ticket_id uuid NOT NULL REFERENCES tickets,
  holder_user_id uuid NOT NULL CONSTRAINT leads_holder REFERENCES users ON DELETE CASCADE,
  person_id uuid NOT NULL,
  name text NOT NULL,
  note text NOT NULL CONSTRAINT leads_note_length CHECK (length(note) <= 5000),
  created_at timestamptz NOT NULL,
  UNIQUE (sponsor_id, person_id)
);
CREATE INDEX ON leads (holder_user_id);
CREATE INDEX ON leads (sponsor_membership_id);

CREATE TABLE lead_opt_outs (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON lead_opt_outs (user_id);

-- Pairs of users who are one person: a ticket sent to one address was claimed by the other account.
CREATE VIEW ticket_holder_aliases (user_id, alias_id) AS
  SELECT invited_user_id, claimed_by FROM claim_links WHERE kind = 'ticket' AND claimed_by <> invited_user_id
  UNION ALL
  SELECT claimed_by, invited_user_id FROM claim_links WHERE kind = 'ticket' AND claimed_by <> invited_user_id;
CREATE INDEX ON claim_links (invited_user_id);
CREATE INDEX ON claim_links (claimed_by);

-- A row exists once the holders who registered before the event had lead scanning were notified.
CREATE TABLE lead_announcements (event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE);
