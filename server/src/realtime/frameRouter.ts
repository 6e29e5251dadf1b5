import {defineText} from '@pinnie/contract/fields';
import type {ClientFrame} from '@pinnie/contract/frames';
import {LIMITS} from '@pinnie/contract/limits';
import type {FastifyBaseLogger} from 'fastify';
import {object, type Schema} from 'yup';
import {convertToHttpError} from '../http/errorHandler';
import {BadRequestError} from '../http/errors';
import {parseInput} from '../http/validation';
import {sendFrame, type Connection} from './socketRegistry';

type FrameHandler<Frame> = (connection: Connection, frame: Frame) => void | Promise<void>;

export type FrameRouter = ReturnType<typeof createFrameRouter>;

const envelopeSchema = object({
  type: defineText('Frame type', 20).required('A frame needs a type.'),
  requestId: defineText('requestId', LIMITS.requestIdLength),
});

function parseJson(payload: string): unknown {
  try {
    return JSON.parse(payload);
  } catch {
    throw new BadRequestError('A frame must be JSON.');
  }
}

/** Routes client frames by `type`. A handler's error is answered with an `error` frame. */
export function createFrameRouter(log: FastifyBaseLogger) {
  const handlers = new Map<string, FrameHandler<unknown>>();

  function register<Frame>(
    type: ClientFrame['type'],
    schema: Schema<Frame>,
    handler: FrameHandler<Frame>,
  ): void {
    handlers.set(type, (connection, frame) => handler(connection, parseInput(schema, frame)));
  }

  async function dispatch(connection: Connection, payload: string): Promise<void> {
    let requestId: string | undefined;
    try {
      const frame = parseJson(payload);
      const envelope = parseInput(envelopeSchema, frame);
      requestId = envelope.requestId;
      const handler = handlers.get(envelope.type);
      if (!handler) {
        throw new BadRequestError('Unknown frame type.');
      }
      await handler(connection, frame);
    } catch (error) {
      const {message} = convertToHttpError(error, log);
      sendFrame([connection], {type: 'error', message, requestId});
    }
  }

  return {register, dispatch};
}
