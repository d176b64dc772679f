export const PLANS = ['free', 'paid'];

const FREE_ALLOWANCE = { exhibition: 1, contact: 25 };

/** The entities that a plan counts. */
export const LIMITED_ENTITIES = Object.keys(FREE_ALLOWANCE);

/** How many live records of an entity the plan allows. */
export const allowance = (plan, entity) => (plan === 'paid' ? Infinity : (FREE_ALLOWANCE[entity] ?? Infinity));

export const hasRoom = (plan, entity, liveCount) => liveCount < allowance(plan, entity);

export function upgradeNote(entity) {
  const count = FREE_ALLOWANCE[entity];
  return `The free plan allows ${count === 1 ? `one ${entity}` : `${count} ${entity}s`}. Upgrade to add more.`;
}
