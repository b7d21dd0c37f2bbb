import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

export async function runSql(url: string, sql: string): Promise<void> {
  const client = new Client(url);
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** A new, empty database in the cluster at `clusterUrl`. */
export async function scratchPostgres(clusterUrl: string) {
  const name = `scratch_${randomBytes(8).toString('hex')}`;
  await runSql(clusterUrl, `create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runSql(clusterUrl, `drop database ${name} with (force)`) };
}
