import assert from 'node:assert/strict';
import * as z from 'zod';
import { errorReply, repliesByStatus } from '../http/replies.js';
import { routes } from '../subjects.js';

// In the table's order, as Express tries them.
const matchers = routes.map(route => ({
  route,
  pattern: new RegExp(`^${route.path.replaceAll('.', '\\.').replace(/:\w+/g, '[^/]+')}/?$`, 'i'),
}));

export function findRoute(method, address) {
  const [path] = address.split(/[?#]/);
  return matchers.find(({ route, pattern }) => route.method === method && pattern.test(path))
    ?.route;
}

// zod reports a failed union as one issue, which hides the field at fault.
const flattenUnions = (issues, prefix = []) =>
  issues.flatMap(issue => {
    const path = [...prefix, ...issue.path];
    return issue.errors?.length ? flattenUnions(issue.errors.flat(), path) : { ...issue, path };
  });

// Fails unless the route declares this reply. `json` is undefined for a reply that is not JSON.
export function checkReply(route, status, json) {
  const answer = `${route.method} ${route.path} answered ${status}`;
  const declared = status >= 400 ? { [status]: json && errorReply } : repliesByStatus(route);
  assert.ok(status in declared, `${answer}, which is not its \`status\` or in \`otherReplies\`.`);
  const schema = declared[status];
  if (!schema) return assert.ok(json === undefined, `${answer} with JSON, but has no \`reply\`.`);
  const { error } = schema.safeParse(json);
  if (!error) return;
  const problems = z.prettifyError({ issues: flattenUnions(error.issues) });
  assert.fail(`${answer} with a body that does not fit its schema:\n${problems}`);
}
