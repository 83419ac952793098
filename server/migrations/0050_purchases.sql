CREATE TYPE store AS ENUM ('app_store', 'google_play');
CREATE TYPE purchase_status AS ENUM ('pending', 'granted', 'refunded');

-- A row outlives its user, so that a receipt cannot be replayed from a new account.
CREATE TABLE purchases (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    store store NOT NULL,
    store_tx_id text NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    -- Null until an account claims the purchase. A refund can arrive first.
    product_id text,
    credits integer NOT NULL DEFAULT 0 CHECK (credits >= 0),
    is_sandbox boolean NOT NULL DEFAULT false,
    status purchase_status NOT NULL DEFAULT 'pending',
    -- The store's time of the latest refund or reversal. Their notifications arrive in any order.
    refund_changed_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (store, store_tx_id)
);
CREATE INDEX purchases_user_index ON purchases (user_id);
