/** Names one edit of one record. A UUID's last 48 bits are plenty within so short a history. */
export const newRevision = (newId) => newId().slice(-12);

/** All that is sent or kept of a deleted record. */
export const withoutContent = ({ id, ownerId, updatedAt, revision, replaces }) => ({
  id,
  ownerId,
  updatedAt,
  deleted: true,
  revision,
  replaces
});
