// The one description of each synced entity. Validation, both databases, the queue and the export read it.
import { v5 as nameBasedUuid } from 'uuid';
import {
  choice,
  country,
  currency,
  date,
  decimal,
  flag,
  instant,
  line,
  list,
  notes,
  parent,
  quantity,
  rating,
  reference,
  required,
  snapshot,
} from './fieldKinds.js';

export const FOLLOW_UP_STATES = ['New', 'Contacted', 'InTalks', 'Won', 'Dormant'];
export const RELATIONSHIP_TYPES = ['supplier', 'customer', 'partner', 'agent', 'other'];

const labelled = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, [label, field]]) => [name, { ...field, label }]));

const USER_DATA = {
  exhibition: {
    label: 'Exhibition',
    titleField: 'name',
    fields: labelled({
      name: ['Name', required(line())],
      venue: ['Venue', line()],
      city: ['City', line()],
      country: ['Country', country()],
      startDate: ['Start date', required(date())],
      endDate: ['End date', required(date())],
    }),
    crossCheck: ({ startDate, endDate }) =>
      typeof startDate === 'string' &&
      typeof endDate === 'string' &&
      endDate < startDate && { endDate: 'The end date must be on or after the start date.' },
  },
  exhibitor: {
    label: 'Exhibitor',
    titleField: 'company',
    fields: labelled({
      exhibitionId: ['Exhibition', required(parent('exhibition'))],
      company: ['Company name', required(line())],
      hall: ['Hall', line()],
      booth: ['Booth', line()],
      website: ['Website', line()],
      country: ['Country', country()],
      notes: ['Notes', notes()],
      createdAt: ['Added', instant()],
    }),
  },
  contact: {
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
      tags: ['Tags', list('tag')],
      relationshipType: ['Relationship type', choice(RELATIONSHIP_TYPES, 'supplier')],
      notes: ['Notes', notes()],
      followUpState: ['Follow-up state', choice(FOLLOW_UP_STATES, 'New')],
      lastContactedAt: ['Last contacted', instant()],
      source: ['Source', choice(['manual', 'scan'], 'manual')],
      createdAt: ['Added', instant()],
    }),
  },
  meeting: {
    label: 'Meeting',
    titleField: 'place',
    fields: labelled({
      contactId: ['Contact', required(parent('contact'))],
      exhibitionId: ['Exhibition', parent('exhibition')],
      place: ['Where met', line()],
      discussion: ['Discussion', notes()],
      nextAction: ['Next action', line()],
      nextActionDue: ['Due date', date()],
      nextActionDoneAt: ['Done', instant()],
      createdAt: ['Added', instant()],
    }),
  },
  product: {
    label: 'Product',
    titleField: 'name',
    fields: labelled({
      exhibitionId: ['Exhibition', required(parent('exhibition'))],
      supplierExhibitorId: ['Supplier', reference('exhibitor')],
      name: ['Name', required(line())],
      price: ['Indicative price', decimal()],
      currency: ['Currency', currency()],
      moq: ['MOQ', quantity()],
      moqUnit: ['Unit', line()],
      interest: ['Interest level', rating(5, 3)],
      notes: ['Notes', notes()],
      createdAt: ['Added', instant()],
    }),
    crossCheck: (product) => product.price != null && !product.currency && { currency: 'Choose a currency for the price.' },
  },
  contactProduct: {
    label: 'Product link',
    fields: labelled({
      contactId: ['Contact', required(parent('contact'))],
      productId: ['Product', required(parent('product'))],
    }),
  },
};

/** What the user captures, parents before children. */
export const USER_ENTITIES = Object.keys(USER_DATA);

export const ENTITIES = {
  ...USER_DATA,
  // Made by the server: the edit that lost a conflict.
  replacedVersion: {
    label: 'Replaced edit',
    fields: labelled({
      entity: ['Kind', required(choice(USER_ENTITIES))],
      entityId: ['Record', required(reference())],
      payload: ['Edit', snapshot()],
      deleted: ['Deleted', flag()],
      editedAt: ['Edited', instant()],
    }),
  },
};

export const ENTITY_NAMES = Object.keys(ENTITIES);

const parentsOf = ({ fields }) =>
  Object.entries(fields)
    .filter(([, field]) => field.isParent)
    .map(([field, { entity }]) => ({ field, entity }));

/** For each entity, its parents as `{ field, entity }`. */
export const PARENTS = Object.fromEntries(ENTITY_NAMES.map((name) => [name, parentsOf(ENTITIES[name])]));

/** One text that identifies a record within an account. */
export const recordKey = (entity, id) => `${entity}/${id}`;

export const parentKeys = (entity, payload) =>
  PARENTS[entity].flatMap((link) => (payload?.[link.field] ? [recordKey(link.entity, payload[link.field])] : []));

const LINK_NAMESPACE = '6f1d0c52-8a3b-4e7f-9c21-5b7e4d90a3c8';

/** Derived from the pair, so that two devices linking the same pair make one link. */
const linkId = (contactId, productId) => nameBasedUuid(`${contactId}/${productId}`, LINK_NAMESPACE);

export const linkEdit = (contactId, productId) => ({
  entity: 'contactProduct',
  id: linkId(contactId, productId),
  fields: { contactId, productId },
});
