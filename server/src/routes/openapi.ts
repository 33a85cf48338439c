import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { refusalSchema, ROUTES, takesKey, type Route } from '@zestover/core';
import * as z from 'zod';

const BYTES = { type: 'string', format: 'binary' } as const;
const PHOTO_FORM = {
  'multipart/form-data': {
    schema: { type: 'object' as const, properties: { photo: BYTES }, required: ['photo'] },
  },
};
const REPLAY_HEADER = z.object({
  'Idempotency-Key': z.string().optional().describe('A repeat with the same key changes nothing more.'),
});

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

function successOf({ image, reply, creates }: Route): RouteConfig['responses'] {
  if (image) return { 200: { description: 'A JPEG.', content: { 'image/jpeg': { schema: BYTES } } } };
  if (!reply) return { 204: { description: 'Done.' } };
  return { [creates ? 201 : 200]: { description: 'Done.', content: json(reply) } };
}

function describeRoute(operationId: string, route: Route): RouteConfig {
  const content = route.photo ? PHOTO_FORM : route.body && json(route.body);
  return {
    operationId,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    summary: route.summary,
    security: route.open ? [] : [{ session: [] }],
    request: {
      params: route.params,
      query: route.query,
      headers: takesKey(route) ? REPLAY_HEADER : undefined,
      body: content && { content },
    },
    responses: { ...successOf(route), default: { description: 'Refused.', content: json(refusalSchema) } },
  };
}

export function describeApi(publicUrl: string): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const [name, route] of Object.entries(ROUTES)) registry.registerPath(describeRoute(name, route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Zestover', version: '1' },
    servers: [{ url: publicUrl }],
  });
}
