import * as z from 'zod';
import { date, id, idParams, instant, searchQuery } from '../../rules/schemas/common.js';
import { newRecord, recordChanges, recordKind } from '../../rules/schemas/records.js';
import { appointmentReply } from '../appointments/replies.js';
import { pageQuery } from '../http/paging.js';
import { listOf, pagedListOf } from '../http/replies.js';
import { addRecord } from './add.js';
import { listNotesDue } from './notes-due.js';
import { listSavedFiles } from './pages.js';
import { findPatients } from './patients.js';
import { changeRecord, listRecords, listVersions, readRecord, removeRecord } from './records.js';
import { patientReply, recordReply, savedFileReply } from './replies.js';

const roles = ['guardian', 'doctor'];

const routes = [
  {
    method: 'GET',
    path: '/children/:id/records',
    summary: "List a child's records by their own dates, latest first",
    roles,
    params: idParams,
    query: pageQuery(date, z.int()).extend({ kind: recordKind.optional() }),
    reply: pagedListOf(recordReply),
    handle: ({ db }, { actor, params, query }) => listRecords(db, actor, params.id, query),
  },
  {
    method: 'POST',
    path: '/children/:id/records',
    summary: 'Add a record; a repeated clientId corrects the first one to this content, with 200',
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
    path: '/children/:id/saved-files',
    summary: "List the files from messages that have been saved to a child's records",
    roles,
    params: idParams,
    reply: listOf(savedFileReply),
    handle: ({ db }, { actor, params }) => listSavedFiles(db, actor, params.id),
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
    method: 'GET',
    path: '/records/:id/versions',
    summary: 'List what an amended entry said before, latest first',
    roles: ['doctor'],
    params: idParams,
    reply: listOf(recordReply),
    handle: async ({ db }, { actor, params }) => ({
      items: await listVersions(db, actor, params.id),
    }),
  },
  {
    method: 'PATCH',
    path: '/records/:id',
    summary:
      "Change one's own record; a doctor's entry shows as amended, and keeps its earlier version",
    roles,
    params: idParams,
    body: recordChanges,
    reply: recordReply,
    handle: (context, { actor, params, body }) => changeRecord(context, actor, params.id, body),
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
  {
    method: 'GET',
    path: '/notes-due',
    summary: "List a doctor's recent completed visits that have no note yet, latest first",
    roles: ['doctor'],
    query: pageQuery(instant, id),
    reply: pagedListOf(appointmentReply),
    handle: ({ db }, { actor, query }) => listNotesDue(db, actor, query),
  },
];

export const records = { routes };
