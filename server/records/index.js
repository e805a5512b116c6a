import * as z from 'zod';
import { id, idParams, instant, searchQuery } from '../../rules/schemas/common.js';
import { newRecord, recordKind } from '../../rules/schemas/records.js';
import { pageQuery } from '../http/paging.js';
import { pagedListOf } from '../http/replies.js';
import { findPatients } from './patients.js';
import { addRecord, listRecords, readRecord, removeRecord } from './records.js';
import { patientReply, recordReply } from './replies.js';

const roles = ['guardian', 'doctor'];

const moment = instant.transform(value => new Date(value));

const routes = [
  {
    method: 'GET',
    path: '/children/:id/records',
    summary: "List a child's records, newest first",
    roles,
    params: idParams,
    query: pageQuery(moment, z.int()).extend({ kind: recordKind.optional() }),
    reply: pagedListOf(recordReply),
    handle: ({ db }, { actor, params, query }) => listRecords(db, actor, params.id, query),
  },
  {
    method: 'POST',
    path: '/children/:id/records',
    summary: 'Add a record; a repeated clientId gives the first one again, with 200',
    roles,
    params: idParams,
    body: newRecord,
    status: 201,
    reply: recordReply,
    otherReplies: { 200: recordReply },
    async handle(context, { actor, params, body, response }) {
      const { record, isRepeat } = await addRecord(context, actor, params.id, body);
      if (isRepeat) response.status(200);
      return record;
    },
  },
  {
    method: 'GET',
    path: '/records/:id',
    summary: 'Read a record',
    roles,
    params: idParams,
    reply: recordReply,
    handle: ({ db }, { actor, params }) => readRecord(db, actor, params.id),
  },
  {
    method: 'DELETE',
    path: '/records/:id',
    summary: "Delete one's own upload, or withdraw one's own entry as made in error",
    roles,
    params: idParams,
    status: 204,
    handle: (context, { actor, params }) => removeRecord(context, actor, params.id),
  },
  {
    method: 'GET',
    path: '/patients',
    summary: "List or search a doctor's patients by name",
    roles: ['doctor'],
    query: pageQuery(z.string().regex(/^[a-z0-9 ]*$/), id).extend(searchQuery.shape),
    reply: pagedListOf(patientReply),
    handle: ({ db }, { actor, query }) => findPatients(db, actor, query),
  },
];

export const records = { routes };
