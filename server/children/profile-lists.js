import { applyListEdits } from '../../rules/list-edits.js';
import { listProblem } from '../../rules/schemas/children.js';
import { invalid } from '../http/refusal.js';

// Turns `edits` of the allergies and medicines into the lists to store. The caller holds the
// child's lock.
export function withEditedLists(child, { edits = {}, ...fields }) {
  for (const [name, changes] of Object.entries(edits)) {
    fields[name] = applyListEdits(fields[name] ?? child[name], changes);
    const problem = listProblem(name, fields[name]);
    if (problem) throw invalid({ [name]: problem });
  }
  return fields;
}
