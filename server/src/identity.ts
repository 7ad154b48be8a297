import manifest from '../package.json' with { type: 'json' };

/** How the server introduces itself to the app, to MCP clients and to tool servers. */
export const IDENTITY = { name: 'Consort', version: manifest.version };
