// Common field names as numbers: for one edit, the names would weigh as much as the values.
// Every release reads messages by this list, so it never changes, not even by growing. Any other name is spelled out.
const NAMES = `serverTime cursor hasMore records plan head results deviceId since changes
  entityId updatedAt seq baseUpdatedAt createdAt exhibitionId exhibitorId contactId productId supplierExhibitorId
  name venue city country startDate endDate company hall booth website notes
  role emails phones handle tags relationshipType followUpState lastContactedAt source
  place discussion nextAction nextActionDue nextActionDoneAt price currency moq moqUnit interest`.split(/\s+/);

export const packName = (name) => (NAMES.includes(name) ? NAMES.indexOf(name) : name);

export function unpackName(packed) {
  const name = typeof packed === 'number' ? NAMES[packed] : packed;
  if (typeof name !== 'string') throw new TypeError('This is not a field name.');
  return name;
}
