import { BACKGROUND_HEADER, endpoints, IDEMPOTENCY_HEADER, type Endpoint, type EndpointName } from '../endpoints';
import { VERSION, VERSION_HEADER } from '../versions';
import { contract, values, type CallSchemas } from './index';
import { asJson, component, converter, parametersIn, type Convert, type JsonSchema } from './json-schema';

const bearer = (description: string) => ({ type: 'http', scheme: 'bearer', description });

function operation(name: EndpointName, convert: Convert) {
  const { method, path, token, keyed, waits }: Endpoint = endpoints[name];
  const { summary, input, output }: CallSchemas = contract[name];
  const isRead = method === 'get';
  const shared = { Id: path.includes(':id'), Key: keyed, Background: isRead && !token && !waits };
  return {
    operationId: name,
    summary,
    security: token === 'none' ? [] : [{ [token ?? 'session']: [] }],
    parameters: [
      ...Object.entries(shared).flatMap(([parameter, taken]) => (taken ? component('parameters', parameter) : [])),
      // A query's numbers are coerced from text, so their bounds are those of the result.
      ...(input && isRead ? parametersIn('query', convert(input, 'output')) : []),
      component('parameters', 'Version'),
    ],
    requestBody:
      input && !isRead ? { required: !input.safeParse(undefined).success, content: asJson(convert(input)) } : undefined,
    responses: {
      200: { description: 'Done.', content: asJson(convert(output)) },
      default: component('responses', 'Refusal'),
    },
  };
}

/** The contract as an OpenAPI document. */
export function describeApi() {
  const schemas: Record<string, JsonSchema> = {};
  const convert = converter(schemas);
  const paths: Record<string, Record<string, ReturnType<typeof operation>>> = {};
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    const { method, path } = endpoints[name];
    (paths[path.replace(':id', '{id}')] ??= {})[method] = operation(name, convert);
  }

  return {
    openapi: '3.1.0',
    info: {
      title: 'Kinkeli',
      version: '1',
      description: 'The API that the app calls. Amounts are whole francs (XOF).',
    },
    paths,
    components: {
      securitySchemes: {
        session: bearer('The `sessionToken` from `registerDevice` or `unlock`.'),
        device: bearer('The `deviceToken` from `registerDevice`.'),
      },
      parameters: {
        Id: { name: 'id', in: 'path', required: true, schema: convert(values.id) },
        Key: {
          name: IDEMPOTENCY_HEADER,
          in: 'header',
          required: true,
          description: 'Made and saved before the call. The same key and content give the same answer, for good.',
          schema: convert(values.id),
        },
        Version: {
          name: VERSION_HEADER,
          in: 'header',
          description:
            'The version of the app, which replies are fitted to. With none it is 1.0.0, and is refused if a minimum is set.',
          schema: { type: 'string' },
          example: VERSION,
        },
        Background: {
          name: BACKGROUND_HEADER,
          in: 'header',
          description: 'Marks a read that the user did not ask for, which does not keep the session alive.',
          schema: { type: 'string', const: '1' },
        },
      },
      responses: {
        Refusal: {
          description: 'Refused. After a 5xx, the outcome of a write is unknown.',
          headers: {
            'Retry-After': { description: 'Seconds to wait, if waiting helps.', schema: { type: 'integer' } },
          },
          content: asJson(convert(values.refusal)),
        },
      },
      schemas,
    },
  };
}
