import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

/** The places in the owner's folder. Its folders are made where they are missing. */
export async function openHome(root: string) {
  const home = {
    root,
    mcpFile: join(root, 'mcp.json'),
    secretsFile: join(root, 'secrets.env'),
    keyFile: join(root, 'secret.key'),
    catalog: join(root, 'catalog'),
    files: join(root, 'files'),
    data: join(root, 'data'),
    /** Installed bundles, unpacked from the database for their tools to run in. */
    cache: join(root, 'cache'),
  };
  await mkdir(root, { recursive: true, mode: 0o700 });
  for (const folder of [home.catalog, home.files, home.data, home.cache]) {
    await mkdir(folder, { recursive: true });
  }
  return home;
}

export type Home = Awaited<ReturnType<typeof openHome>>;
