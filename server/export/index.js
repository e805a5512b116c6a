import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { readerLanguage } from '../http/language.js';
import { familyEntries } from './family.js';
import { writeZip } from './zip.js';

export const familyExport = {
  start: ({ rateLimits }) => ({
    limitExports: rateLimits.approximate({
      name: 'downloads',
      points: 10,
      seconds: 60 * 60,
      tooMany: msg('Too many downloads.'),
    }),
  }),
  routes: [
    {
      method: 'GET',
      path: '/account/export',
      summary: "Download your family's data and files",
      roles: ['guardian'],
      produces: 'application/zip',
      async handle(context, { actor, request, response }) {
        await context.limitExports(actor.id);
        await audit(context.db, actor, 'account.exported', { subjectId: actor.id });
        response.attachment('family-data.zip').flushHeaders();
        await writeZip(familyEntries(context, actor, readerLanguage(request)), response);
      },
    },
  ],
};
