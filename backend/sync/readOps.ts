import {z} from 'zod';

import type {UnsavedChange} from '@domain/records';
import {idSchema, RECORD_SCHEMAS} from '@domain/schemas';
import {opSchema, type OpHeading} from '@domain/sync';
import {describeInvalid} from '../errors';

/** An op as it arrives. Only its id is sure, so that a refusal can name it. */
export interface SentOp {
  id: string;
  payload?: unknown;
}

export interface ValidOp {
  sentId: string;
  heading: OpHeading;
  change: UnsavedChange;
}

interface InvalidOp {
  sentId: string;
  message: string;
  /** The record that it was meant for, if that much can be read. */
  recordId?: string;
}

export interface ReadOps {
  valid: ValidOp[];
  invalid?: InvalidOp;
}

const withId = z.object({id: idSchema});

function readOp(sent: SentOp): ValidOp {
  const heading = opSchema.parse(sent);
  const {table} = heading;
  const record = RECORD_SCHEMAS[table].parse(sent.payload);
  return {sentId: sent.id, heading, change: {table, record} as UnsavedChange};
}

/** Checks ops against the domain's schemas, as far as the first that fails. */
export function readOps(ops: SentOp[]): ReadOps {
  const valid: ValidOp[] = [];
  for (const sent of ops) {
    try {
      valid.push(readOp(sent));
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
      const recordId = withId.safeParse(sent.payload).data?.id;
      return {
        valid,
        invalid: {sentId: sent.id, message: describeInvalid(error), recordId},
      };
    }
  }
  return {valid};
}
