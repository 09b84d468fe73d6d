import { NO_SELECTION } from '../../constants/initialRecords';

/**
 * The settings that follow from what Screen Time showed. The status is weak evidence: it starts undetermined,
 * may stay so, and may stay approved after a revocation. Our activities are strong evidence: they are registered
 * for as long as there is a token, and a revocation removes them as it voids the token.
 *
 * `status` is null if it could not be read, `activities` is 'live', 'gone' or 'unknown',
 * and `failures` are the codes of the calls that were refused. `wasUnauthorized` says that an earlier call
 * of this launch was refused for lack of access.
 */
export function judgeAccess({ selectionToken }, { status, activities, failures, wasUnauthorized }) {
  const hasToken = selectionToken !== null;
  const dropToken = hasToken && { ...NO_SELECTION, selectionTrouble: 'lost' };
  const isRevoked =
    status === 'denied' ||
    failures.includes('unauthorized') ||
    (status === 'undetermined' && activities === 'gone');

  if (isRevoked) return { screenTimeAuthorized: false, ...dropToken };
  if (failures.includes('voidToken')) return { ...dropToken };
  if (activities === 'live') return { screenTimeAuthorized: true };
  if (status !== 'approved' || (wasUnauthorized && !hasToken)) return {};
  // Activities can also vanish by themselves, so the token is still applied.
  const doubtToken = hasToken && activities === 'gone' && { selectionTrouble: 'doubted' };
  return { screenTimeAuthorized: true, ...doubtToken };
}
