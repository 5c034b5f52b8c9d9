import type {Generated} from 'kysely';
import type {Instant} from '../db/columns';

export interface StaffTables {
  staff: {username: string; passwordHash: string};
  staffSessions: {tokenHash: string; username: string; expiresAt: Instant};
  staffChanges: {
    id: Generated<number>;
    at: Instant;
    username: string;
    /** `<thing>.<verb>`, such as `area.rename`; the console words it. */
    action: string;
    /** Names what was changed, but never a walker, who may be deleted. */
    subject: string;
    walkerId: number | null;
    reason: string | null;
  };
}
