/** Android passes the addresses of all shared files in one size-limited transaction. */
export const MAX_SHARED_FILE_COUNT = 100;
