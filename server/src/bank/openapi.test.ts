import { expect, test } from 'vitest';
import { describeBankApi } from './openapi';

const document = describeBankApi();
const text = `${JSON.stringify(document, null, 2)}\n`;

test('docs/bank-openapi.json is current, or else `npx vitest run openapi --update` writes it', async () => {
  await expect(text).toMatchFileSnapshot('../../../docs/bank-openapi.json');
});

test('a posting is described with its id, its body and its answer', () => {
  expect(document.paths['/v1/postings/{id}'].put).toMatchObject({
    parameters: [{ name: 'id', in: 'path', required: true, schema: { maxLength: 200 } }],
    requestBody: { content: { 'application/json': { schema: { required: ['iban', 'amount', 'label'] } } } },
  });
  for (const [, target] of text.matchAll(/"\$ref": "#\/(.*)"/g)) expect(document).toHaveProperty(target.split('/'));
});
