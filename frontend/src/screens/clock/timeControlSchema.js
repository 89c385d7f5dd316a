// The custom time control form's rules, and its conversion to and from a time control.
import { SECONDS_PER_MINUTE } from '@rookscout/core/time.js';
import { z } from 'zod';
import { createIntegerInputSchema } from '../../utils/createIntegerInputSchema.js';

const DEFAULT_SECOND_PERIOD = { afterMoves: 40, addedSeconds: 1800 };

export const FIELD_RANGES = {
  minutes: { min: 0, max: 600 },
  seconds: { min: 0, max: 59 },
  increment: { min: 0, max: 600 },
  delay: { min: 0, max: 600 },
  afterMoves: { min: 1, max: 200 },
  addedMinutes: { min: 1, max: 600 },
};
export const SIDE_FIELDS = ['minutes', 'seconds', 'increment', 'delay'];
export const PERIOD_FIELDS = ['afterMoves', 'addedMinutes'];

function createGroupSchema(fieldNames) {
  const entries = fieldNames.map((name) => {
    const { min, max } = FIELD_RANGES[name];
    return [name, z.preprocess((text) => text || '0', createIntegerInputSchema(min, max))];
  });
  return z.object(Object.fromEntries(entries));
}

const SideSchema = createGroupSchema(SIDE_FIELDS)
  .refine(({ minutes, seconds }) => minutes !== 0 || seconds !== 0, { path: ['minutes'] })
  .transform(({ minutes, seconds, increment, delay }) => ({
    baseSeconds: minutes * SECONDS_PER_MINUTE + seconds,
    incrementSeconds: increment,
    delaySeconds: delay,
  }));

const PeriodSchema = createGroupSchema(PERIOD_FIELDS).transform(({ afterMoves, addedMinutes }) => ({
  afterMoves,
  addedSeconds: addedMinutes * SECONDS_PER_MINUTE,
}));

function selectVisibleGroups({ white, black, secondPeriod, hasEqualSides, hasSecondPeriod }) {
  return {
    white,
    black: hasEqualSides ? white : black,
    secondPeriod: hasSecondPeriod ? secondPeriod : null,
  };
}

export const TimeControlFormSchema = z.preprocess(
  selectVisibleGroups,
  z.object({ white: SideSchema, black: SideSchema, secondPeriod: PeriodSchema.nullable() }),
);

function toSideValues({ baseSeconds, incrementSeconds, delaySeconds }) {
  return {
    minutes: String(Math.floor(baseSeconds / SECONDS_PER_MINUTE)),
    seconds: String(baseSeconds % SECONDS_PER_MINUTE),
    increment: String(incrementSeconds),
    delay: String(delaySeconds),
  };
}

export function toFormValues(control) {
  const white = toSideValues(control.white);
  const black = toSideValues(control.black);
  const { afterMoves, addedSeconds } = control.secondPeriod ?? DEFAULT_SECOND_PERIOD;
  return {
    white,
    black,
    hasEqualSides: SIDE_FIELDS.every((name) => white[name] === black[name]),
    hasSecondPeriod: control.secondPeriod !== null,
    secondPeriod: {
      afterMoves: String(afterMoves),
      addedMinutes: String(addedSeconds / SECONDS_PER_MINUTE),
    },
  };
}
