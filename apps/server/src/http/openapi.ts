import swagger from '@fastify/swagger';
import { problem } from '@prepaid-tag/contract/problems';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const PROBLEM = {
  description: 'A refusal. Its reason says why',
  content: { 'application/problem+json': { schema: problem } },
};

const bearer = (description: string): { type: 'http'; scheme: string; description: string } => ({
  type: 'http',
  scheme: 'bearer',
  description,
});

/** Must come before the routes, which it collects as they are added. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Prepaid Tag',
        version: '1',
        description: 'Amounts are whole cents of AUD. Times are UTC.',
      },
      components: {
        securitySchemes: {
          Holder: bearer('The token from POST /session'),
          Terminal: bearer("The terminal's key"),
          Operator: bearer('OPERATOR_TOKEN'),
        },
      },
    },
    transform: (route) => {
      const response = { ...(route.schema?.response as object), default: PROBLEM };
      return jsonSchemaTransform({
        ...route,
        schema: route.schema ? { ...route.schema, response } : { hide: true },
      });
    },
  });
}
