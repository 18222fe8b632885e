import { contract, CSRF_HEADER, ERROR_STATUSES, type AccessPolicy } from '@bank/contract';
import type { AnyContractProcedure } from '@orpc/contract';
import { OpenAPIGenerator, type ConditionalSchemaConverter, type JSONSchema, type OpenAPI } from '@orpc/openapi';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance } from 'fastify';
import type * as v from 'valibot';

const schemeNamesByAccess: Record<AccessPolicy['access'], string[]> = {
  public: [],
  session: ['accessToken', 'desktopSession'],
  phone: ['accessToken'],
  supplier: ['supplierKey'],
  bank: ['bankKey'],
};

const errorSchema: OpenAPI.SchemaObject = {
  type: 'object',
  required: ['code', 'status', 'message'],
  properties: {
    code: { type: 'string', enum: Object.keys(ERROR_STATUSES) },
    status: { type: 'integer' },
    message: { type: 'string' },
    data: {
      type: 'object',
      properties: {
        retryAfterSeconds: { type: 'integer' },
        fieldErrors: { type: 'object', additionalProperties: { type: 'string' } },
      },
    },
  },
};

function convertSchema(schema: v.GenericSchema, typeMode: 'input' | 'output'): JsonSchema {
  const jsonSchema = toJsonSchema(schema, {
    target: 'draft-2020-12',
    typeMode,
    // Checks written as functions have no JSON Schema equivalent.
    errorMode: 'ignore',
    overrideSchema: ({ valibotSchema }) =>
      valibotSchema.type === 'file' ? { type: 'string', contentMediaType: 'application/octet-stream' } : null,
    overrideAction({ valibotAction }) {
      const { metadata } = valibotAction as { metadata?: { recordSchema?: v.GenericSchema } };
      return metadata?.recordSchema && convertSchema(metadata.recordSchema, typeMode);
    },
  });
  delete jsonSchema.$schema;
  return jsonSchema;
}

const valibotConverter: ConditionalSchemaConverter = {
  condition: (schema) => schema !== undefined,
  convert: (schema, { strategy }) => [true, convertSchema(schema as v.GenericSchema, strategy) as JSONSchema],
};

async function generateDocument(publicUrl: string, sessionCookieName: string): Promise<OpenAPI.Document> {
  const document = await new OpenAPIGenerator({ schemaConverters: [valibotConverter] }).generate(contract, {
    info: { title: 'Corporate Bank Account API', version: '1' },
    servers: [{ url: publicUrl }],
    components: {
      responses: { Error: { description: 'Error', content: { 'application/json': { schema: errorSchema } } } },
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer', description: 'Access token of a phone session' },
        supplierKey: { type: 'http', scheme: 'bearer', description: 'API key of the supplier of one business' },
        bankKey: { type: 'http', scheme: 'bearer', description: 'API key of the core banking system' },
        desktopSession: {
          type: 'apiKey',
          in: 'cookie',
          name: sessionCookieName,
          description: `Every method but GET also needs the header "${CSRF_HEADER}: 1"`,
        },
      },
    },
  });
  for (const [groupName, procedures] of Object.entries<Record<string, AnyContractProcedure>>(contract)) {
    for (const procedure of Object.values(procedures)) {
      const { method = 'POST', path = '' } = procedure['~orpc'].route;
      const { access, role } = procedure['~orpc'].meta as AccessPolicy;
      const operation = document.paths?.[path]?.[method.toLowerCase() as Lowercase<typeof method>];
      if (!operation) throw new Error(`OpenAPI document has no operation ${method} ${path}`);
      Object.assign(operation, {
        tags: [groupName],
        security: schemeNamesByAccess[access].map((schemeName) => ({ [schemeName]: role ? [role] : [] })),
        responses: { ...operation.responses, default: { $ref: '#/components/responses/Error' } },
      });
    }
  }
  return document;
}

export function registerOpenApiRoute(fastify: FastifyInstance, publicUrl: string, sessionCookieName: string): void {
  let serializedDocument: Promise<string> | undefined;
  fastify.get('/openapi.json', (_request, reply) => {
    serializedDocument ??= generateDocument(publicUrl, sessionCookieName).then((document) => JSON.stringify(document));
    reply.type('application/json');
    return serializedDocument;
  });
}
