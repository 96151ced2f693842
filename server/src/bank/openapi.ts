import { asJson, component, converter, parametersIn, type Convert, type JsonSchema } from '@kinkeli/core/api';
import { BANK_CALLS, bankRefusal, type BankCall } from './contract';

function operation(operationId: string, { method, summary, params, input, output }: BankCall, convert: Convert) {
  const isRead = method === 'get';
  return {
    operationId,
    summary,
    parameters: [
      ...(params ? parametersIn('path', convert(params)) : []),
      ...(input && isRead ? parametersIn('query', convert(input, 'output')) : []),
    ],
    requestBody: input && !isRead ? { required: true, content: asJson(convert(input)) } : undefined,
    responses: {
      200: { description: 'Done.', content: asJson(convert(output)) },
      default: component('responses', 'Refusal'),
    },
  };
}

/** The bank's API as an OpenAPI document. */
export function describeBankApi() {
  const schemas: Record<string, JsonSchema> = {};
  const convert = converter(schemas);
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, call] of Object.entries<BankCall>(BANK_CALLS))
    (paths[call.path.replace(/:(\w+)/, '{$1}')] ??= {})[call.method] = operation(name, call, convert);

  return {
    openapi: '3.1.0',
    info: {
      title: "Kinkeli: the bank's API",
      version: '1',
      description: "The API that the bank's other systems call. Amounts are whole francs (XOF).",
    },
    security: [{ certificate: [] }],
    paths,
    components: {
      securitySchemes: {
        certificate: {
          type: 'mutualTLS',
          description: 'One of the certificates in BANK_API_CLIENTS_FILE. Any other caller gets a 403 with no body.',
        },
      },
      responses: {
        Refusal: {
          description: 'Refused. After a 5xx, or no answer, make the same call again.',
          content: asJson(convert(bankRefusal)),
        },
      },
      schemas,
    },
  };
}
