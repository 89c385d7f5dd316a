import { promisify } from 'node:util';
import { AppError } from '@rookscout/core/contracts/errors.js';
import express from 'express';
import { parseInput } from '../lib/validation.js';

export const JSON_TYPE = 'application/json';
const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

export const getMaxBodyBytes = (route) => route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;

function convertParserError(error, limit) {
  switch (error.status) {
    case 413:
      return new AppError('payload_too_large', `The request body exceeds ${limit} bytes`);
    case 415:
      return new AppError('unsupported_media_type', error.message);
    // The parser's own message quotes the body, which may hold a password.
    case 400:
      return new AppError('invalid_request', 'The request body is malformed or incomplete');
    default:
      return error;
  }
}

/** Returns a function that reads a request's body: validated JSON, or a Buffer for `bodyType`. */
export function createBodyReader(route) {
  const { body: schema, bodyType } = route;
  if (!schema && !bodyType) return () => undefined;
  const type = bodyType ?? JSON_TYPE;
  const limit = getMaxBodyBytes(route);
  const parseBody = promisify(bodyType ? express.raw({ type, limit }) : express.json({ limit }));

  return async (request, response) => {
    if (request.is(type) === false && request.get('content-length') !== '0') {
      throw new AppError('unsupported_media_type', `Content-Type must be ${type}`);
    }
    try {
      await parseBody(request, response);
    } catch (error) {
      throw convertParserError(error, limit);
    }
    if (bodyType) return request.body ?? Buffer.alloc(0);
    return parseInput(schema, request.body ?? {}, 'body');
  };
}
