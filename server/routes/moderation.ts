import type { FastifyReply } from 'fastify';
import * as z from 'zod';

import { clueSchema } from '../../src/core/models/clue';
import {
  type ListPage,
  newReportSchema,
  queuedClueSchema,
  reportSchema,
  TOTAL_HEADER,
  verdictSchema,
} from '../../src/core/models/moderation';
import { judgeClue } from '../clues/review';
import { listQueue } from '../db/moderation';
import { addReport, dismissReport, listReports } from '../db/reports';
import type { Api, Context } from '../http/context';
import { perCaller } from '../http/rate-limits';
import { SERVER_LIMITS } from '../limits';
import { idParams, NO_CONTENT, queryNumber } from './shapes';

const config = { minRole: 'moderator' } as const;
/** Reports need no account and land on a person's desk, so they get a small share of the request limit. */
const REPORT_SHARE = 1 / 100;
const MIN_REPORTS_PER_MINUTE = 10;

const querystring = z.object({
  offset: queryNumber(z.int().min(0)).default(0),
  limit: queryNumber(z.int().min(1).max(SERVER_LIMITS.moderationList)).default(SERVER_LIMITS.moderationList),
});

const sendPage = (reply: FastifyReply, { items, total }: ListPage<unknown>): FastifyReply =>
  reply.header(TOTAL_HEADER, total).send(items);

export function moderationRoutes(api: Api, { db, directory, settings }: Context): void {
  api.get(
    '/moderation/clues',
    {
      config,
      schema: {
        summary: 'Pending and flagged clues',
        querystring,
        response: { 200: z.array(queuedClueSchema) },
      },
    },
    async ({ query }, reply) => sendPage(reply, await listQueue(db, query)),
  );

  api.post(
    '/moderation/clues',
    {
      config,
      schema: { summary: 'Approve, reject or retire', body: verdictSchema, response: { 200: clueSchema } },
    },
    ({ body }) => judgeClue(db, body),
  );

  api.post(
    '/stops/:id/reports',
    {
      onRequest: perCaller(api, Math.max(MIN_REPORTS_PER_MINUTE, settings.requestsPerMinute * REPORT_SHARE)),
      schema: {
        summary: 'Report a problem at a stop',
        params: idParams,
        body: newReportSchema,
        response: { 201: reportSchema.pick({ id: true }) },
      },
    },
    async ({ params, body }, reply) => {
      const stop = (await directory.catalog()).require(params.id);
      return reply.code(201).send({ id: await addReport(db, stop.id, body) });
    },
  );

  api.get(
    '/moderation/reports',
    {
      config,
      schema: { summary: "Riders' problem reports", querystring, response: { 200: z.array(reportSchema) } },
    },
    async ({ query }, reply) => sendPage(reply, await listReports(db, query)),
  );

  api.delete(
    '/moderation/reports/:id',
    { config, schema: { summary: 'Dismiss a report', params: idParams, response: NO_CONTENT } },
    async ({ params }, reply) => {
      await dismissReport(db, params.id);
      return reply.code(204).send();
    },
  );
}
