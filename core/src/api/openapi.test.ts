import { expect, test } from 'vitest';
import { endpoints } from '../endpoints';
import { describeApi } from './openapi';

const document = describeApi();
const text = `${JSON.stringify(document, null, 2)}\n`;

test('docs/openapi.json is current, or else `npx vitest run openapi --update` writes it', async () => {
  await expect(text).toMatchFileSnapshot('../../../docs/openapi.json');
});

test('every call is described once', () => {
  const described = Object.values(document.paths).flatMap((path) => Object.values(path));
  expect(described.map(({ operationId }) => operationId).sort()).toEqual(Object.keys(endpoints).sort());
});

test('every reference leads to a component', () => {
  const references = [...text.matchAll(/"\$ref": "(.*)"/g)].map(([, target]) => target.split('/').slice(1));
  expect(references).toContainEqual(['components', 'schemas', 'Transfer']);
  for (const path of references) expect(document).toHaveProperty(path);
});

test('a call has its token, key, query and body', () => {
  const { paths } = document;
  expect(paths['/v1/bank'].get.security).toEqual([]);
  expect(paths['/v1/session'].post.security).toEqual([{ device: [] }]);
  expect(paths['/v1/transfers'].post).toMatchObject({
    security: [{ session: [] }],
    parameters: [{ $ref: '#/components/parameters/Key' }, { $ref: '#/components/parameters/Version' }],
    requestBody: { content: { 'application/json': { schema: { required: ['quoteId', 'proof'] } } } },
  });
  expect(paths['/v1/notifications/next'].get.parameters).toMatchObject([
    { name: 'after', in: 'query', required: true, schema: { type: 'integer', minimum: 0 } },
    { name: 'wait', in: 'query', required: false, schema: { maximum: 30 } },
    { name: 'watchAccounts', in: 'query', required: false, schema: { type: 'boolean' } },
    { $ref: '#/components/parameters/Version' },
  ]);
});
