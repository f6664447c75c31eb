/** Migration n takes the database to version n + 1. Once released, an entry never changes. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE bills (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    search_name TEXT NOT NULL,
    category_id INTEGER NOT NULL,
    reminder_offsets TEXT NOT NULL,
    notes TEXT NOT NULL,
    paused_on TEXT,
    next_due_date TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE periods (
    bill_id TEXT NOT NULL REFERENCES bills ON DELETE CASCADE,
    starts_on TEXT NOT NULL,
    ends_on TEXT CHECK (ends_on >= starts_on),
    first_due_date TEXT NOT NULL,
    repeat_unit TEXT NOT NULL CHECK (repeat_unit IN ('day', 'week', 'month', 'year')),
    repeat_every INTEGER NOT NULL CHECK (repeat_every >= 1),
    amount INTEGER NOT NULL CHECK (amount > 0),
    currency TEXT NOT NULL,
    PRIMARY KEY (bill_id, starts_on)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE payments (
    id TEXT PRIMARY KEY,
    bill_id TEXT NOT NULL REFERENCES bills ON DELETE CASCADE,
    due_date TEXT NOT NULL,
    paid_date TEXT,
    amount_paid INTEGER NOT NULL CHECK ((amount_paid > 0) = (paid_date IS NOT NULL)),
    currency TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state = iif(paid_date IS NULL, 'skipped', 'paid')),
    on_time INTEGER NOT NULL CHECK (on_time = coalesce(paid_date <= due_date, 0)),
    listed_on TEXT NOT NULL CHECK (listed_on = coalesce(paid_date, due_date)),
    listed_month TEXT NOT NULL CHECK (listed_month = substr(listed_on, 1, 7)),
    created_at TEXT NOT NULL,
    UNIQUE (bill_id, due_date)
  ) STRICT;
  CREATE INDEX payments_in_order ON payments (listed_on, due_date, bill_id);
  CREATE INDEX payments_by_month ON payments (listed_month, currency, state, on_time, amount_paid, listed_on, bill_id);

  CREATE TABLE scheduled_reminders (
    notification_id TEXT PRIMARY KEY,
    bill_id TEXT NOT NULL REFERENCES bills ON DELETE CASCADE,
    due_date TEXT NOT NULL,
    offset_days INTEGER NOT NULL,
    fire_at INTEGER NOT NULL,
    time TEXT NOT NULL,
    delivered INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE snoozes (
    bill_id TEXT NOT NULL REFERENCES bills ON DELETE CASCADE,
    due_date TEXT NOT NULL,
    remind_on TEXT NOT NULL,
    PRIMARY KEY (bill_id, due_date)
  ) STRICT;

  CREATE TABLE splits (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    currency TEXT NOT NULL,
    subtotal INTEGER NOT NULL,
    tax INTEGER NOT NULL,
    tip_basis_points INTEGER NOT NULL,
    tip_on_pre_tax INTEGER NOT NULL,
    method TEXT NOT NULL CHECK (method IN ('equal', 'percent', 'custom')),
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE split_people (
    split_id TEXT NOT NULL REFERENCES splits ON DELETE CASCADE,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    basis_points INTEGER,
    custom_amount INTEGER,
    computed_total INTEGER NOT NULL,
    PRIMARY KEY (split_id, position)
  ) STRICT;`,
];
