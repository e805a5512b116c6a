-- The `clientId` of the request that printed it, by which a retry finds the batch that was lost.
alter table invitations add column print_id uuid;
