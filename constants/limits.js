export const MIN_SLOTS = 2;
export const FREE_SLOTS = 5;
export const MAX_SLOTS = 8;

// Text limits count characters (code points), as the server's schemas do.
export const MAX_TITLE_LENGTH = 60;
export const MAX_SLOT_NAME_LENGTH = 60;
export const MAX_COLLECTION_NAME_LENGTH = 40;
