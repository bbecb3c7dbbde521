import { RESET_CODE_MINUTES } from '../../libs/account/rules.js';
import { digest, newResetCode } from './secrets.js';

const TRIES = 5;

export function resetCodeRepository(database, now) {
  const replace = database.prepare(
    'REPLACE INTO reset_codes (user_id, code_hash, tries_left, expires_at) VALUES (?, ?, ?, ?)'
  );
  const deleteMatch = database.prepare(`
    DELETE FROM reset_codes
    WHERE user_id = ? AND code_hash = ? AND tries_left > 0 AND expires_at > ?`);
  const spendTry = database.prepare(
    'UPDATE reset_codes SET tries_left = tries_left - 1 WHERE user_id = ? AND tries_left > 0'
  );

  return {
    /** A new code ends the one before it. */
    issue(userId) {
      const code = newResetCode();
      replace.run(userId, digest(userId + code), TRIES, now() + RESET_CODE_MINUTES * 60 * 1000);
      return code;
    },

    /** True once for the right code. A wrong one costs a try. */
    redeem(userId, code) {
      const isRight = deleteMatch.run(userId, digest(userId + code), now()).changes > 0;
      if (!isRight) spendTry.run(userId);
      return isRight;
    }
  };
}
