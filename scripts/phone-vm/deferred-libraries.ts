const DEFERRED_LIBRARY =
  /(?:^|node_modules\/)(@(?:ai-sdk|openrouter|modelcontextprotocol|a2a-js)\/[^/]+|mathjax-full)/;

/** Returns the provider, MCP, A2A and math packages that `modulePaths` belong to, sorted. */
export function findDeferredLibraries(modulePaths: string[]): string[] {
  const packageNames = modulePaths.flatMap((path) => DEFERRED_LIBRARY.exec(path)?.[1] ?? []);
  return [...new Set(packageNames)].sort();
}
