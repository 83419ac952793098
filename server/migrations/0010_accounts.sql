CREATE TYPE code_purpose AS ENUM ('sign_in', 'delete_account');

-- The latest code for each address and purpose. A new request replaces the row.
CREATE TABLE mail_codes (
    email text NOT NULL,
    purpose code_purpose NOT NULL,
    request_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    language language NOT NULL,
    -- The mail job generates the code, so that it exists only in the message and as this keyed hash.
    code_hash text,
    attempt_count integer NOT NULL DEFAULT 0,
    is_sent boolean NOT NULL DEFAULT false,
    has_failed boolean NOT NULL DEFAULT false,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
);

-- Fixed-window counters that all server processes share. key is a keyed hash, not an address.
CREATE TABLE attempt_counters (
    key text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX users_deleted_index ON users (deleted_at) WHERE deleted_at IS NOT NULL;
