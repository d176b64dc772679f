import { bookkeeping, choice, instant, labelled, line, list, notes, reference, required } from '../fieldKinds.js';

const RELATIONSHIPS = { supplier: 'Supplier', customer: 'Customer', partner: 'Partner', agent: 'Agent', other: 'Other' };
const STATES = { New: 'New', Contacted: 'Contacted', InTalks: 'In Talks', Won: 'Won', Dormant: 'Dormant' };

export const contact = {
  label: 'Contact',
  titleField: 'name',
  fields: labelled({
    exhibitionId: ['Exhibition', reference('exhibition')],
    exhibitorId: ['Exhibitor', reference('exhibitor')],
    name: ['Name', required(line())],
    company: ['Company', line()],
    role: ['Role', line()],
    emails: ['Emails', list('email')],
    phones: ['Phones', list('phone')],
    handle: ['Messaging handle', line()],
    website: ['Website', line()],
    tags: ['Tags', list('tag')],
    relationshipType: ['Relationship type', choice(RELATIONSHIPS, 'supplier')],
    notes: ['Notes', notes()],
    followUpState: ['Follow-up state', choice(STATES, 'New')],
    lastContactedAt: ['Last contacted', bookkeeping(instant())],
    source: ['Source', choice({ manual: 'Typed in', scan: 'Scanned card', import: 'Imported' }, 'manual')],
    createdAt: ['Added', bookkeeping(instant())],
  }),
};
