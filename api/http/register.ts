import swagger from '@fastify/swagger';
import buildSerializer, { type Schema } from 'fast-json-stringify';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { type Endpoint, isWrite } from '@/domain/endpoints/endpoint';
import type { ServerDeps } from '../server-deps';
import { identify, type Identity, serve } from './access';
import { hashBody } from './idempotency';
import type { Route } from './route';

const serializers = new WeakMap<z.ZodType, (value: unknown) => string>();

/** Writes only the fields that the schema names, so a stored record's secrets cannot slip into a reply. */
function serialize(schema: z.ZodType, value: unknown): string {
  const write =
    serializers.get(schema) ?? buildSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema);
  serializers.set(schema, write);
  return write(value);
}

const schemaOf = ({ summary, access, params, query, body, reply }: Endpoint, keyed: boolean) => ({
  summary,
  description: `Access: ${access}.${keyed ? ' Takes an Idempotency-Key.' : ''}`,
  security:
    access === 'public'
      ? []
      : [{ token: [], ...(!['member', 'account', 'counter'].includes(access) && { staff: [] }) }],
  ...(params && { params }),
  ...(query && { querystring: query }),
  ...(body && { body }),
  response: { 200: reply },
});

export async function registerRoutes(app: FastifyInstance, deps: ServerDeps, routes: readonly Route[]) {
  app.addContentTypeParser(
    ['application/octet-stream', 'text/csv'],
    { parseAs: 'buffer' },
    (_, bytes, done) => done(null, bytes),
  );
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (value) =>
        serialize(schema, value),
  );
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Wagtill', version: '1' },
      components: {
        securitySchemes: {
          token: { type: 'http', scheme: 'bearer' },
          staff: { type: 'apiKey', in: 'header', name: 'X-Staff-Id' },
        },
      },
    },
  });

  const identities = new WeakMap<FastifyRequest, Identity>();
  for (const route of routes) {
    const { method, path, access, perMinute, bodyBytes } = route.endpoint;
    app.route({
      method,
      url: `/api${path}`,
      schema: schemaOf(route.endpoint, isWrite(route.endpoint)),
      bodyLimit: bodyBytes,
      config: perMinute ? { rateLimit: { max: perMinute, timeWindow: '1 minute' } } : {},
      onRequest: async (request) => void identities.set(request, await identify(deps, access, request)),
      preValidation: async (request) => {
        if (request.headers['idempotency-key'])
          (identities.get(request) as Identity).bodyHash = hashBody(request.body);
      },
      handler: (request, reply) => serve(deps, route, identities.get(request) as Identity, reply),
    });
  }
}
