export const STORE_UNAVAILABLE = 'Store unavailable, try later';

/** What to say after Restore. */
export const RESTORE_MESSAGES = {
  restored: 'Pro is restored.',
  none: 'This Apple Account has no current Pro subscription.',
  failed: 'Nothing was restored. Check your connection, and sign in when asked.',
};
