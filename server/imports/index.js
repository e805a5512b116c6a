import * as z from 'zod';
import { IMPORT_FIELDS } from '../../rules/imports.js';
import { schemaMsg } from '../../rules/text.js';
import { importFamilies } from './import-families.js';
import { createReader } from './reader.js';
import { columnsReply, importReply } from './replies.js';

const FIELDS = Object.keys(IMPORT_FIELDS);
const nameFields = schemaMsg("Name each column's field in turn, or leave it empty: {{fields}}.", {
  fields: FIELDS.join(', '),
});

const importQuery = z.object({
  dryRun: z.stringbool(schemaMsg('Answer true or false.')).optional(),
  dateOrder: z.enum(['mdy', 'dmy'], schemaMsg('Choose "mdy" or "dmy".')).optional(),
  fromRow: z.coerce.number().int().min(1).describe('Where `examples` start.').optional(),
  columns: z
    .string(nameFields)
    .refine(list => list.split(',').every(field => !field || FIELDS.includes(field)), nameFields)
    .describe(
      `Each column's field in turn, in place of the match by headings. Empty, or one of: ${FIELDS.join(', ')}.`,
    )
    .optional(),
});

const upload = { method: 'POST', roles: ['staff'], consumes: 'multipart/form-data' };

const routes = [
  {
    ...upload,
    path: '/imports/families',
    summary: 'Import families from a CSV or xlsx file in the field "file"; a dry run saves nothing',
    query: importQuery,
    reply: importReply,
    handle: importFamilies,
  },
  {
    ...upload,
    path: '/imports/families/columns',
    summary: "List a spreadsheet's columns, each with the field that its heading stands for",
    reply: columnsReply,
    handle: async (context, input) => ({ items: await context.readSpreadsheet('columns', input) }),
  },
];

export const imports = { routes, start: context => ({ readSpreadsheet: createReader(context) }) };
