import { isFinding } from '../../engine';
import { CREATE_FINDINGS } from './schema';

const SELECT = 'SELECT json_group_object(role, json(spans)) AS json FROM findings WHERE json_valid(spans)';
const DAMAGE = /no such (table|column)|malformed/;

/** The findings by role. Those that make no sense are left out, and the next read makes them again. */
export async function readFindings(db) {
  const { json } = await db.getFirstAsync(SELECT).catch(async (error) => {
    if (!DAMAGE.test(error.message)) throw error;
    await db.execAsync(`DROP TABLE IF EXISTS findings; ${CREATE_FINDINGS}`);
    return { json: '{}' };
  });
  const areWhole = ([, findings]) => Array.isArray(findings) && findings.every(isFinding);
  return Object.fromEntries(Object.entries(JSON.parse(json)).filter(areWhole));
}

export const writeFindings = (db, role, findings = null) =>
  db.runAsync('INSERT OR REPLACE INTO findings VALUES (?, ?)', role, JSON.stringify(findings));
