import type {Database} from '../db/database';

export function getEmailDomain(email: string): string {
  return email.slice(email.lastIndexOf('@') + 1);
}

export async function listDomains(db: Database, schoolId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('schoolDomains')
    .select('domain')
    .where('schoolId', '=', schoolId)
    .orderBy('domain')
    .execute();
  return rows.map(row => row.domain);
}
