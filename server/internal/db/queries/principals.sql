-- name: GetPrincipal :one
-- The role condition keeps an independent ambulance's driver from acting as its one-vehicle provider.
SELECT users.id AS user_id, users.role, users.status,
       providers.id AS provider_id, providers.status AS provider_status,
       drivers.id AS driver_id, drivers.status AS driver_status
FROM sessions
JOIN users ON users.id = sessions.user_id
LEFT JOIN providers ON providers.owner_user_id = users.id AND users.role = 'provider'
LEFT JOIN drivers ON drivers.user_id = users.id
WHERE sessions.id = @session_id AND users.status <> 'deleted';

-- name: ListRevokedSessionIDs :many
SELECT candidate_id::uuid FROM unnest(@session_ids::uuid[]) AS candidate_id
WHERE NOT EXISTS (
    SELECT FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE sessions.id = candidate_id AND users.status = 'active'
);
