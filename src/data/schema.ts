import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { BASELINE_SOURCES, METHODS, UNITS } from '@/domain/activity';
import { OVERRIDE_KINDS } from '@/domain/plan/schedule';
import type { SetTarget } from '@/domain/plan/targets';
import { RATINGS, SESSION_KINDS, SESSION_STATUSES } from '@/domain/session/session';
import type { Phase } from '@/domain/session/state';

// Timestamps are milliseconds since the Unix epoch. Dates are local dates as YYYY-MM-DD.

export const activities = sqliteTable('activities', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  unit: text('unit', { enum: UNITS }).notNull(),
  method: text('method', { enum: METHODS }).notNull(),
  pushUpSensor: integer('push_up_sensor', { mode: 'boolean' }).notNull(),
  baseline: integer('baseline'),
  createdAt: integer('created_at').notNull(),
});

export const baselineEntries = sqliteTable(
  'baseline_entries',
  {
    id: text('id').primaryKey(),
    activityId: text('activity_id')
      .notNull()
      .references(() => activities.id, { onDelete: 'cascade' }),
    value: integer('value').notNull(),
    source: text('source', { enum: BASELINE_SOURCES }).notNull(),
    date: text('date').notNull(),
    createdAt: integer('created_at').notNull(),
  },
  table => [index('baseline_entries_by_date').on(table.activityId, table.date, table.createdAt)],
);

export const planSettings = sqliteTable('plan_settings', {
  activityId: text('activity_id')
    .primaryKey()
    .references(() => activities.id, { onDelete: 'cascade' }),
  trainingDays: text('training_days', { mode: 'json' }).$type<number[]>().notNull(),
  blockLength: integer('block_length').notNull(),
  currentIndex: integer('current_index').notNull(),
  blockNumber: integer('block_number').notNull(),
  factorPercent: integer('factor_percent').notNull(),
  resumeDate: text('resume_date'),
});

export const dateOverrides = sqliteTable(
  'date_overrides',
  {
    activityId: text('activity_id')
      .notNull()
      .references(() => activities.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    kind: text('kind', { enum: OVERRIDE_KINDS }).notNull(),
    pairedDate: text('paired_date'),
  },
  table => [primaryKey({ columns: [table.activityId, table.date] })],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    activityId: text('activity_id')
      .notNull()
      .references(() => activities.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: SESSION_KINDS }).notNull(),
    status: text('status', { enum: SESSION_STATUSES }).notNull(),
    method: text('method', { enum: METHODS }).notNull(),
    date: text('date').notNull(),
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at'),
    rating: text('rating', { enum: RATINGS }),
    // total and bestSet summarize set_results, so that statistics need no join.
    total: integer('total').notNull(),
    bestSet: integer('best_set').notNull(),
    planIndex: integer('plan_index').notNull(),
    blockNumber: integer('block_number').notNull(),
    targets: text('targets', { mode: 'json' }).$type<SetTarget[]>().notNull(),
    newBaseline: integer('new_baseline'),
    /** Null unless the session is active. */
    checkpoint: text('checkpoint', { mode: 'json' }).$type<Phase>(),
  },
  table => [
    index('sessions_by_date').on(table.activityId, table.date, table.startedAt, table.id),
    index('sessions_statistics').on(
      table.activityId,
      table.status,
      table.date,
      table.total,
      table.bestSet,
    ),
    uniqueIndex('sessions_single_active')
      .on(table.status)
      .where(sql`status = 'active'`),
  ],
);

export const setResults = sqliteTable(
  'set_results',
  {
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    order: integer('set_order').notNull(),
    target: integer('target').notNull(),
    actual: integer('actual').notNull(),
    restTakenSec: integer('rest_taken_sec').notNull(),
    durationSec: real('duration_sec').notNull(),
  },
  table => [primaryKey({ columns: [table.sessionId, table.order] })],
);
