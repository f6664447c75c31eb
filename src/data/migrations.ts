/** The steps of one transaction. A long one is cut into several, so that it can show its progress. */
export type Migration = readonly string[];

const FORMAT_1: Migration = [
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

const FORMAT_2: Migration = [
  `ALTER TABLE bills ADD ends_on TEXT;
  ALTER TABLE bills ADD instalments INTEGER CHECK (instalments >= 1);
  ALTER TABLE bills ADD varies INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE bills ADD date_amounts TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE bills ADD autopay_from TEXT;
  ALTER TABLE bills ADD autopay_declined TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE bills ADD standing TEXT NOT NULL DEFAULT '{}';
  UPDATE bills SET standing = json_object(
    'nextDueDate', next_due_date,
    'settledAhead', json((SELECT json_group_array(due_date) FROM
      (SELECT due_date FROM payments WHERE bill_id = bills.id AND due_date > next_due_date ORDER BY due_date))),
    'lastInstalment', NULL, 'partPaid', json_object(), 'estimate', NULL,
    'lastSettledDate', (SELECT max(due_date) FROM payments WHERE bill_id = bills.id),
    'paidCount', (SELECT count(*) FROM payments WHERE bill_id = bills.id AND state = 'paid'),
    'lastAutomaticDate', NULL);
  ALTER TABLE bills DROP next_due_date;
  ALTER TABLE periods ADD days_of_month TEXT;

  ALTER TABLE splits ADD bill_id TEXT;
  ALTER TABLE splits ADD paid_by INTEGER;
  ALTER TABLE split_people ADD has_paid_back INTEGER NOT NULL DEFAULT 0`,

  // A notification that lists several bills belongs to none of them.
  `ALTER TABLE scheduled_reminders RENAME TO old_reminders;
  CREATE TABLE scheduled_reminders (
    notification_id TEXT PRIMARY KEY,
    bill_id TEXT REFERENCES bills ON DELETE CASCADE,
    due_date TEXT NOT NULL,
    offset_days INTEGER NOT NULL,
    fire_at INTEGER NOT NULL,
    time TEXT NOT NULL,
    delivered INTEGER NOT NULL
  ) STRICT;
  INSERT INTO scheduled_reminders SELECT * FROM old_reminders;
  DROP TABLE old_reminders`,

  // A date may now have several payments, and SQLite can drop a constraint only by rebuilding its table.
  `DROP INDEX payments_in_order;
  DROP INDEX payments_by_month;
  ALTER TABLE payments RENAME TO old_payments;
  CREATE TABLE payments (
    id TEXT PRIMARY KEY,
    bill_id TEXT NOT NULL REFERENCES bills ON DELETE CASCADE,
    due_date TEXT NOT NULL,
    paid_date TEXT,
    amount_paid INTEGER NOT NULL CHECK ((amount_paid > 0) = (paid_date IS NOT NULL)),
    currency TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state = iif(paid_date IS NULL, 'skipped', 'paid')),
    settles INTEGER NOT NULL DEFAULT 1 CHECK (settles = 1 OR (settles = 0 AND state = 'paid')),
    on_time INTEGER NOT NULL CHECK (on_time = (settles AND coalesce(paid_date <= due_date, 0))),
    is_automatic INTEGER NOT NULL DEFAULT 0,
    is_corrected INTEGER NOT NULL DEFAULT 0,
    is_estimate INTEGER NOT NULL DEFAULT 0,
    note TEXT NOT NULL DEFAULT '',
    search_note TEXT NOT NULL DEFAULT '',
    listed_on TEXT NOT NULL CHECK (listed_on = coalesce(paid_date, due_date)),
    listed_month TEXT NOT NULL CHECK (listed_month = substr(listed_on, 1, 7)),
    created_at TEXT NOT NULL
  ) STRICT`,
  `INSERT INTO payments
    (id, bill_id, due_date, paid_date, amount_paid, currency, state, on_time, listed_on, listed_month, created_at)
  SELECT id, bill_id, due_date, paid_date, amount_paid, currency, state, on_time, listed_on, listed_month, created_at
  FROM old_payments`,
  'DROP TABLE old_payments',
  // Nulls never clash, so a date takes any number of part payments and is settled at most once.
  'CREATE UNIQUE INDEX payments_settle_once ON payments (bill_id, due_date, nullif(settles, 0))',
  'CREATE INDEX payments_in_order ON payments (listed_on, due_date, bill_id, settles, id)',
  `CREATE INDEX payments_by_month ON payments
    (listed_month, currency, state, settles, on_time, is_automatic, is_estimate, amount_paid, listed_on, bill_id,
    due_date);
  CREATE INDEX payments_in_part ON payments (bill_id, due_date, currency, amount_paid) WHERE NOT settles;
  CREATE INDEX payments_with_note ON payments (search_note, bill_id) WHERE search_note != ''`,
];

const FORMAT_3: Migration = [
  `CREATE TABLE clock (id INTEGER PRIMARY KEY CHECK (id = 1), latest_day TEXT NOT NULL) STRICT;
  ALTER TABLE scheduled_reminders ADD covers TEXT;
  ALTER TABLE bills ADD moved_dates TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE bills ADD instalments_before INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE bills ADD ended_on TEXT;
  ALTER TABLE bills ADD pay_to TEXT NOT NULL DEFAULT '';
  ALTER TABLE bills ADD cancel_by TEXT;
  ALTER TABLE bills ADD answered_weekend_offer INTEGER NOT NULL DEFAULT 0`,

  // Once becomes a kind of repeat. Format 2 stored a one-off as a bill that ends on its first date.
  `ALTER TABLE periods RENAME TO old_periods;
  CREATE TABLE periods (
    bill_id TEXT NOT NULL REFERENCES bills ON DELETE CASCADE,
    starts_on TEXT NOT NULL,
    ends_on TEXT CHECK (ends_on >= starts_on),
    first_due_date TEXT NOT NULL,
    repeat_unit TEXT NOT NULL CHECK (repeat_unit IN ('once', 'day', 'week', 'month', 'year')),
    repeat_every INTEGER NOT NULL CHECK (repeat_every >= 1),
    amount INTEGER NOT NULL CHECK (amount > 0),
    currency TEXT NOT NULL,
    days_of_month TEXT,
    weekday_of_month TEXT,
    working_day_of_month INTEGER,
    months TEXT,
    on_weekend TEXT NOT NULL DEFAULT 'stay' CHECK (on_weekend IN ('stay', 'later', 'earlier')),
    weekend TEXT NOT NULL DEFAULT '[]',
    mean_from TEXT,
    PRIMARY KEY (bill_id, starts_on)
  ) STRICT, WITHOUT ROWID;
  INSERT INTO periods
    (bill_id, starts_on, ends_on, first_due_date, repeat_unit, repeat_every, amount, currency, days_of_month)
  SELECT * FROM old_periods;
  UPDATE periods SET repeat_unit = 'once', repeat_every = 1 WHERE (bill_id, first_due_date) IN (
    SELECT id, first_due_date FROM bills JOIN old_periods AS last ON bill_id = id AND last.ends_on IS NULL
    WHERE bills.ends_on = first_due_date AND days_of_month IS NULL AND instalments IS NULL);
  UPDATE bills SET ends_on = NULL WHERE id IN (SELECT bill_id FROM periods WHERE repeat_unit = 'once');
  DROP TABLE old_periods`,

  // Every date that format 2 counted as paid stays paid. As a default, that rewrites no row.
  `ALTER TABLE payments ADD late_fee INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE payments ADD counts_as_full INTEGER NOT NULL DEFAULT 1;
  UPDATE payments SET counts_as_full = 0 WHERE NOT settles OR state = 'skipped'`,

  // A date paid in parts was settled by the one entered last. Now it is the one that reached the amount.
  `CREATE TEMP TABLE settling AS SELECT id, bill_id, due_date FROM (
    SELECT *, row_number() OVER (PARTITION BY bill_id, due_date ORDER BY NOT covers, iif(covers, turn, -turn)) AS rank
    FROM (
      SELECT payments.id, payments.bill_id, due_date, row_number() OVER paid AS turn,
        sum(amount_paid * (payments.currency = periods.currency)) OVER paid
          >= coalesce(date_amounts ->> ('$."' || due_date || '"'), amount) AS covers
      FROM (SELECT DISTINCT bill_id, due_date FROM payments WHERE NOT settles) AS in_parts
      JOIN payments USING (bill_id, due_date)
      JOIN bills ON bills.id = payments.bill_id
      JOIN periods ON periods.bill_id = bills.id AND starts_on = (SELECT min(starts_on) FROM periods AS later
        WHERE later.bill_id = bills.id AND coalesce(later.ends_on >= in_parts.due_date, 1))
      WHERE EXISTS (SELECT 1 FROM payments AS other
        WHERE other.bill_id = bills.id AND other.due_date = in_parts.due_date AND other.counts_as_full)
      WINDOW paid AS (PARTITION BY payments.bill_id, due_date ORDER BY paid_date, payments.created_at, payments.id)))
  WHERE rank = 1;
  UPDATE payments SET settles = 0, on_time = 0 WHERE (bill_id, due_date) IN (SELECT bill_id, due_date FROM settling);
  UPDATE payments SET settles = 1, on_time = paid_date <= due_date WHERE id IN (SELECT id FROM settling);
  DROP TABLE settling`,

  `UPDATE bills SET standing = json_set(json_remove(standing, '$.estimate', '$.lastAutomaticDate'),
    '$.paidInstalments', json((SELECT json_group_array(due_date) FROM (SELECT due_date FROM payments
      WHERE instalments IS NOT NULL AND bill_id = bills.id AND state = 'paid' AND settles ORDER BY due_date))),
    '$.estimates', json((SELECT json_group_object(starts_on, mean) FROM (
      SELECT starts_on, (SELECT (2 * sum(total) + count(*)) / (2 * count(*)) FROM (
        SELECT sum(amount_paid) AS total FROM payments
        WHERE bill_id = bills.id AND currency = periods.currency AND NOT is_estimate
        GROUP BY due_date HAVING max(state = 'paid' AND settles) ORDER BY due_date DESC LIMIT 3)) AS mean
      FROM periods WHERE varies AND bill_id = bills.id) WHERE mean)))`,

  // 1.0.0 stored "Person 3", in its own language and digits, for someone unnamed. From now on a name is as typed.
  `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 20),
    words (word) AS (VALUES ('Person'), ('Persona'), ('Personne'), ('Pessoa'), ('Участник'), ('الشخص'),
      ('व्यक्ति'), ('メンバー'), ('成员')),
    gaps (gap) AS (VALUES (''), (' ')),
    scripts (digits) AS (VALUES ('0123456789'), ('٠١٢٣٤٥٦٧٨٩'), ('۰۱۲۳۴۵۶۷۸۹'), ('०१२३४५६७८९'))
  UPDATE split_people SET name = '' WHERE name IN (
    SELECT word || gap || iif(n > 9, substr(digits, n / 10 + 1, 1), '') || substr(digits, n % 10 + 1, 1)
    FROM words, gaps, numbers, scripts)`,

  // A tick becomes a repayment of that share. `split_id` is no foreign key: an edit or a restore rewrites a split's row.
  `ALTER TABLE splits ADD updated_at TEXT;
  ALTER TABLE splits ADD split_date TEXT;
  ALTER TABLE splits ADD group_name TEXT NOT NULL DEFAULT '';
  ALTER TABLE splits ADD pay_to TEXT NOT NULL DEFAULT '';
  ALTER TABLE splits ADD bill_due_date TEXT;
  ALTER TABLE splits ADD payment_id TEXT;
  CREATE TABLE repayments (
    id TEXT PRIMARY KEY,
    from_person TEXT NOT NULL,
    to_person TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount > 0),
    currency TEXT NOT NULL,
    group_name TEXT NOT NULL DEFAULT '',
    paid_on TEXT,
    split_id TEXT,
    from_position INTEGER,
    to_position INTEGER,
    created_at TEXT NOT NULL,
    updated_at TEXT
  ) STRICT;
  INSERT INTO repayments (id, from_person, to_person, amount, currency, split_id, from_position, to_position, created_at)
  SELECT id || '-' || debtor.position, debtor.name, payer.name, debtor.computed_total, currency, id,
    debtor.position, paid_by, created_at
  FROM splits
  JOIN split_people AS payer ON payer.split_id = id AND payer.position = paid_by
  JOIN split_people AS debtor ON debtor.split_id = id AND debtor.position != paid_by
  WHERE debtor.has_paid_back AND debtor.computed_total > 0;
  ALTER TABLE split_people DROP has_paid_back`,

  // The on-time record reads its dates in order from the first, and finds the few late fees by the second.
  `CREATE INDEX payments_by_due_date ON payments (due_date, on_time DESC, is_automatic, listed_on, bill_id)
    WHERE state = 'paid' AND settles = 1;
  CREATE INDEX payments_with_fee ON payments (bill_id, due_date, currency, late_fee) WHERE late_fee > 0`,
];

/** Migration n takes the database to format n + 1. Once released, an entry never changes. */
export const MIGRATIONS: readonly Migration[] = [FORMAT_1, FORMAT_2, FORMAT_3];
