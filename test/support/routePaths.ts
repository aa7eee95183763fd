import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

/** An address for each route file in src/app. `parameters` fills the dynamic segments. */
export function listRoutePaths(parameters: Record<string, string>) {
  function getParameter(_segment: string, name: string) {
    if (!(name in parameters)) throw new Error(`parameters has no value for "${name}"`);
    return parameters[name];
  }

  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.tsx') && !/_layout|\+not-found/.test(fileName))
    .map((fileName) =>
      `/${fileName.replaceAll(sep, '/')}`
        .replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '')
        .replace(/\[(\w+)\]/g, getParameter),
    )
    .map((path) => path || '/')
    .sort();
}
