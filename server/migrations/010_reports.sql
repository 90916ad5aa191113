-- Up Migration

-- An event without a row has the default survey.
CREATE TABLE surveys (
  event_id uuid PRIMARY KEY REFERENCES events ON DELETE CASCADE,
  questions jsonb NOT NULL,
  credit_hours numeric(5, 2) CHECK (credit_hours > 0),
  version integer NOT NULL
);

CREATE TABLE survey_responses (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  -- Kept without its user, so that the response count still matches the anonymous answers.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  submitted_at timestamptz NOT NULL,
  UNIQUE (event_id, user_id)
);
CREATE INDEX ON survey_responses (user_id);

-- No column refers to a user, a response or a time, and the random ID is the sort order.
CREATE TABLE survey_answers (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  question_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  value text NOT NULL,
  PRIMARY KEY (event_id, question_id, id)
);

ALTER TABLE events ADD survey_invited_at timestamptz NOT NULL DEFAULT 'epoch';
CREATE INDEX events_survey_invitation ON events (ends_at) WHERE status = 'published' AND survey_invited_at < ends_at;

-- The code verifies only while the ticket is checked in and still bears holder_name.
CREATE TABLE certificates (
  ticket_id uuid PRIMARY KEY REFERENCES tickets,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  holder_name text NOT NULL,
  code text NOT NULL UNIQUE
);
CREATE INDEX ON certificates (user_id);

CREATE TABLE subscriptions (
  org_id uuid PRIMARY KEY REFERENCES organizations ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('trial', 'active', 'expired')),
  -- Null when the operator activated the plan.
  purchase_token text,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (expires_at) WHERE status <> 'expired';
CREATE INDEX organizations_paid ON organizations (id) WHERE plan = 'paid';

-- An approved request is deleted, and organizations.discount_verified is set.
CREATE TABLE discount_requests (
  org_id uuid PRIMARY KEY REFERENCES organizations ON DELETE CASCADE,
  status text NOT NULL CHECK (status IN ('pending', 'rejected')),
  evidence text NOT NULL,
  rejection_reason text,
  created_at timestamptz NOT NULL
);

CREATE FUNCTION clear_discount() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM discount_requests WHERE org_id = NEW.id;
  NEW.discount_verified := false;
  RETURN NEW;
END $$;
CREATE TRIGGER organizations_clear_discount BEFORE UPDATE OF type ON organizations
  FOR EACH ROW WHEN (NEW.type <> OLD.type) EXECUTE FUNCTION clear_discount();
