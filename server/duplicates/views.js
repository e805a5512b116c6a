import { sql } from 'kysely';
import { differencesOf } from '../../rules/likeness.js';
import { requireChild } from '../access/access.js';
import { removalsFrom, removalView } from '../access/removals.js';
import { childView, selectChildren } from '../children/children.js';
import { byId } from '../database/batching.js';
import { readFamilies } from '../guardians/families.js';
import { reasonToBeTwo, wereToldApart } from './merge-checks.js';

export async function childrenInFamilies(db, actor, children) {
  const found = await readFamilies(
    db,
    actor,
    children.map(child => child.guardianId),
  );
  const families = byId(found.map(({ children, ...family }) => family));
  return children.map(child => ({
    ...childView(actor, child),
    sex: child.sex,
    family: families.get(child.guardianId),
  }));
}

async function pairsOfChildren(db, actor, pairs) {
  const children = await selectChildren(db)
    .where(sql`id = any(${pairs.flat()})`)
    .execute();
  const [rows, views] = [byId(children), byId(await childrenInFamilies(db, actor, children))];
  const removals = await removalsFrom(db, pairs.flat());
  return pairs
    .filter(ids => ids.every(id => rows.has(id)))
    .map(ids => ({
      children: ids.map(id => views.get(id)),
      differs: differencesOf(...ids.map(id => rows.get(id))),
      removed: removals.filter(({ childId }) => ids.includes(childId)).map(removalView),
    }));
}

export async function viewOfPairs(db, actor, { children, families, ...progress }) {
  const pairs = await pairsOfChildren(db, actor, children);
  const views = byId(await readFamilies(db, actor, families.flat()));
  return {
    // A later import may have given a listed pair their chart numbers.
    items: pairs.filter(pair => !pair.differs.chartNumber),
    families: families.map(ids => ids.map(id => views.get(id))).filter(pair => pair.every(Boolean)),
    ...progress,
  };
}

export async function comparisonOf(db, actor, childIds) {
  const children = [];
  for (const id of childIds) children.push(await requireChild(db, actor, id, 'register'));
  const [pair] = await pairsOfChildren(db, actor, [childIds]);
  return {
    ...pair,
    toldApart: await wereToldApart(db, ...children),
    refusal: await reasonToBeTwo(db, ...children),
  };
}
