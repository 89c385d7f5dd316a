// Builds the OpenAPI document from the route declarations and their zod contracts.
import { ErrorReplySchema } from '@rookscout/core/contracts/common.js';
import { ERROR_STATUSES } from '@rookscout/core/contracts/errors.js';
import { IdempotencyHeadersSchema } from '@rookscout/core/contracts/quota.js';
import { z } from 'zod';
import { getMaxBodyBytes, JSON_TYPE } from './requestBody.js';

const ACCESS_DESCRIPTIONS = {
  public: 'Needs no session.',
  user: 'Needs a signed-in user.',
  subscriber: 'Needs the subscriber tier.',
  organiser: 'Needs the organiser role.',
};

// A contract's input side is the JSON on the wire, for requests and replies alike.
function convertSchema(schema) {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, {
    io: 'input',
    unrepresentable: 'any',
  });
  return jsonSchema;
}

function describeParameters(schema, location) {
  if (!schema) return [];
  const { properties, required = [] } = convertSchema(schema);
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: location === 'path' || required.includes(name),
    schema: propertySchema,
  }));
}

function describeContent(schema, mediaType) {
  return mediaType ? { [mediaType]: {} } : { [JSON_TYPE]: { schema: convertSchema(schema) } };
}

function describeOperation(route) {
  const hasBody = route.body || route.bodyType;
  return {
    tags: [route.path.split('/')[1]],
    summary: route.summary,
    description: ACCESS_DESCRIPTIONS[route.access],
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    parameters: [
      ...describeParameters(route.params, 'path'),
      ...describeParameters(route.query, 'query'),
      ...describeParameters(route.hasIdempotencyKey && IdempotencyHeadersSchema, 'header'),
    ],
    requestBody: hasBody && {
      description: `At most ${getMaxBodyBytes(route)} bytes.`,
      content: describeContent(route.body, route.bodyType),
    },
    responses: {
      200: { description: 'Success', content: describeContent(route.reply, route.replyType) },
      default: { $ref: '#/components/responses/Failure' },
    },
  };
}

export function buildOpenApiDocument(routes) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  const errorCodes = Object.entries(ERROR_STATUSES).map(([code, status]) => `${code} (${status})`);

  return {
    openapi: '3.1.0',
    info: { title: 'Rookscout API', version: '1.3.0' },
    paths,
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: {
        Failure: {
          description: `\`error\` is one of: ${errorCodes.join(', ')}.`,
          content: describeContent(ErrorReplySchema),
        },
      },
    },
  };
}
