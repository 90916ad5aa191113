-- Up Migration

CREATE TABLE cfps (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL UNIQUE REFERENCES events ON DELETE CASCADE,
  description text NOT NULL DEFAULT '',
  deadline timestamptz NOT NULL,
  criteria jsonb NOT NULL,
  assignment_mode text NOT NULL DEFAULT 'all' CHECK (assignment_mode IN ('all', 'even', 'manual')),
  reviews_per_abstract integer NOT NULL DEFAULT 2
);

CREATE TABLE abstracts (
  id uuid PRIMARY KEY,
  cfp_id uuid NOT NULL REFERENCES cfps ON DELETE CASCADE,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  body text NOT NULL,
  -- Increases with every change to title or body.
  revision integer NOT NULL DEFAULT 1,
  -- What the author sees. Sending copies decision, which only organizers see, into it.
  status text NOT NULL CHECK (status IN ('draft', 'submitted', 'withdrawn', 'accepted', 'rejected')),
  decision text CHECK (decision IN ('accepted', 'rejected')),
  decision_sent_at timestamptz,
  session_id uuid REFERENCES sessions ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  CONSTRAINT abstracts_body CHECK (status <> 'submitted' OR body <> '')
);
CREATE INDEX ON abstracts (event_id);
CREATE INDEX ON abstracts (user_id);
CREATE INDEX ON abstracts (session_id) WHERE session_id IS NOT NULL;

-- Ignored while assignment_mode is 'all'.
CREATE TABLE review_assignments (
  abstract_id uuid NOT NULL REFERENCES abstracts ON DELETE CASCADE,
  reviewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (abstract_id, reviewer_id)
);
CREATE INDEX ON review_assignments (reviewer_id);

CREATE TABLE reviews (
  abstract_id uuid NOT NULL REFERENCES abstracts ON DELETE CASCADE,
  reviewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  scores jsonb NOT NULL,
  comment text NOT NULL,
  total integer NOT NULL,
  -- The rubric and the revision that were scored.
  criteria jsonb NOT NULL,
  abstract_revision integer NOT NULL,
  PRIMARY KEY (abstract_id, reviewer_id)
);
CREATE INDEX ON reviews (reviewer_id);

CREATE VIEW event_reviewers AS
  SELECT DISTINCT events.id AS event_id, memberships.user_id AS reviewer_id
  FROM events JOIN memberships ON memberships.org_id = events.org_id
  WHERE memberships.role = 'reviewer' AND (memberships.event_id IS NULL OR memberships.event_id = events.id);

-- Who may read and score which abstract now.
CREATE VIEW effective_review_assignments AS
  SELECT abstracts.event_id, abstracts.id AS abstract_id, event_reviewers.reviewer_id
  FROM abstracts
  JOIN cfps ON cfps.event_id = abstracts.event_id
  JOIN event_reviewers ON event_reviewers.event_id = abstracts.event_id
  WHERE abstracts.status = 'submitted' AND abstracts.user_id <> event_reviewers.reviewer_id
    AND (cfps.assignment_mode = 'all' OR event_reviewers.reviewer_id IN
      (SELECT reviewer_id FROM review_assignments WHERE abstract_id = abstracts.id));

CREATE TABLE speaker_reminders (
  speaker_id uuid PRIMARY KEY REFERENCES speakers ON DELETE CASCADE,
  sent_at timestamptz NOT NULL
);
