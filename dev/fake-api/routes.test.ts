/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { fakeRoutes } from './routes';

it('has exactly the routes of the OpenAPI file', () => {
  const { paths } = parse(readFileSync('server/api/openapi.yaml', 'utf8'));
  const expectedRoutes = Object.entries(paths).flatMap(([path, pathItem]) =>
    Object.keys(pathItem)
      .filter(key => key !== 'parameters')
      .map(method => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(fakeRoutes).sort()).toEqual(expectedRoutes.sort());
});
