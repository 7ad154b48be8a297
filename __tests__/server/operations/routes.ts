import type { RealServer } from '../../support/real-server';

/** Served, but absent from the OpenAPI document. */
const UNDOCUMENTED_ROUTES = [
  { method: 'GET', path: '/v1/openapi.json' },
  { method: 'GET', path: '/mcp/{id}' },
  { method: 'DELETE', path: '/mcp/{id}' },
  { method: 'POST', path: '/a2a/{id}/' },
];

export async function fetchOpenApiDocument(server: RealServer): Promise<any> {
  return (await server.fetch('/v1/openapi.json')).json();
}

/** Read from the OpenAPI document, so that a new route is tested without being listed here. */
export async function listRoutes(server: RealServer) {
  const { paths } = await fetchOpenApiDocument(server);
  const documentedRoutes = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => ({ method: method.toUpperCase(), path })),
  );
  return [...documentedRoutes, ...UNDOCUMENTED_ROUTES];
}

export const fillPath = (path: string, id: string) => path.replace(/\{\w+\}/, () => id);
