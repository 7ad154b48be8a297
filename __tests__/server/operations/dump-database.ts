import type { Site } from '../../support/real-server';

/** The text of every row in the site's database, DBOS tables included. */
export async function dumpDatabase(site: Site): Promise<string> {
  const tables = await site.queryDatabase(`
    select query_to_xml(format('table %I.%I', schemaname, relname), false, false, '') as content
    from pg_stat_user_tables`);
  return tables.map(({ content }) => content).join('\n');
}
