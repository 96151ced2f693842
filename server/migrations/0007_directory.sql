-- Custom SQL migration file, put your code below! --
--> statement-breakpoint
-- The directory holds each record as it was when its entries were made. Where an import has changed a fact, what was
-- sent is unknown: it is left null, and a null name makes the server read the entry back.
CREATE TEMPORARY TABLE listed ON COMMIT DROP AS
WITH changed AS (
  SELECT user_id, jsonb_object_agg(fact, NULL::text) || '{"name": null}' AS unknown
  FROM audit_events, unnest(string_to_array(note, ' ')) AS fact
  WHERE action = 'updateRecord' AND fact <> 'email'
    AND created_at >= (SELECT min(devices.created_at) FROM devices WHERE devices.user_id = audit_events.user_id)
  GROUP BY user_id
)
SELECT users.id AS user_id, jsonb_build_object(
  'name', name, 'birthDate', birth_date, 'phone', phone, 'city', city, 'idKind', id_kind, 'idNumber', id_number,
  'sex', sex, 'nationality', nationality, 'birthplace', birthplace, 'birthCountry', birth_country
) || coalesce(unknown, '{}') AS identity
FROM users LEFT JOIN changed ON changed.user_id = users.id
WHERE pin_hash IS NOT NULL;--> statement-breakpoint
-- A creation that is still awaited was sent under the id of its account or alias, perhaps many times.
INSERT INTO directory_entries
  (id, user_id, account_id, kind, value, wanted, renew, holds, change, change_id, sent, repeated, since, due_at)
SELECT id, user_id, account_id, kind::directory_entry_kind, value, wanted, false,
  CASE WHEN step IS DISTINCT FROM 'create' THEN identity END,
  step::directory_change,
  CASE WHEN step IS NOT NULL THEN id END,
  CASE WHEN step = 'create' THEN identity END,
  step IS NOT NULL,
  coalesce(due_at, now()),
  CASE WHEN step IS NOT NULL THEN due_at WHEN identity ->> 'name' IS NULL THEN now() END
FROM (
  SELECT id, user_id, id AS account_id, 'address' AS kind, payment_address AS value, true AS wanted,
    CASE WHEN payment_address IS NULL THEN 'create' END AS step, address_due_at AS due_at
  FROM accounts WHERE payment_address IS NOT NULL OR address_due_at IS NOT NULL
  UNION ALL
  SELECT id, user_id, account_id, 'phone', value, status <> 'removed', network_step::text, due_at
  FROM aliases WHERE type = 'phone' AND (status = 'active' OR network_step IS NOT NULL)
) AS known JOIN listed USING (user_id);
