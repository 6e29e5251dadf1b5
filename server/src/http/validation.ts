import {defineId} from '@pinnie/contract/fields';
import type {FastifySchemaCompiler, FastifyTypeProvider} from 'fastify';
import {object, ValidationError, type InferType, type ISchema, type Schema} from 'yup';
import {BadRequestError, NotFoundError} from './errors';

export interface YupTypeProvider extends FastifyTypeProvider {
  validator: this['schema'] extends ISchema<unknown> ? InferType<this['schema']> : unknown;
}

export const idParams = object({id: defineId('Id').required()});
export const leagueTeamParams = idParams.shape({teamId: defineId('Team').required()});

/** Returns `input` normalized by `schema`, without unknown keys, or throws a `BadRequestError`. */
export function parseInput<Output>(schema: Schema<Output>, input: unknown): Output {
  try {
    return schema.validateSync(input ?? {}, {stripUnknown: true});
  } catch (error) {
    // Yup throws a TypeError when a cast fails, as for `{toString: 1}` in a string field.
    const isFieldError =
      error instanceof ValidationError && (error.path || error.type !== 'typeError');
    throw new BadRequestError(isFieldError ? error.message : 'The request is malformed.');
  }
}

export const compileValidator: FastifySchemaCompiler<Schema> =
  ({schema, httpPart}) =>
  (input: unknown) => {
    try {
      return {value: parseInput<unknown>(schema, input)};
    } catch (error) {
      return {
        error: httpPart === 'params' ? new NotFoundError('page') : (error as BadRequestError),
      };
    }
  };
