-- The credit ledger. A day's free forwards are counted from its charges, so there is nothing to
-- reset at midnight.

-- id is the id of the purchase that granted the pack.
CREATE TABLE credit_packs (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    credit_count integer NOT NULL,
    remaining_count integer NOT NULL CHECK (remaining_count BETWEEN 0 AND credit_count),
    created_at timestamptz NOT NULL DEFAULT now(),
    revoked_at timestamptz
);
CREATE INDEX credit_packs_user_index ON credit_packs (user_id);

-- One credit, taken from a UTC day's free forwards or from a pack. The row outlives its job, so
-- that deleting a forward does not give the credit back.
CREATE TABLE credit_charges (
    job_id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    free_day date,
    pack_id uuid REFERENCES credit_packs ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    returned_at timestamptz,
    CHECK (num_nonnulls(free_day, pack_id) = 1)
);
CREATE INDEX credit_charges_user_index ON credit_charges (user_id, free_day);
CREATE INDEX credit_charges_pack_index ON credit_charges (pack_id);

CREATE FUNCTION current_utc_day() RETURNS date LANGUAGE sql STABLE
RETURN (now() AT TIME ZONE 'UTC')::date;
