// Every synced entity, each described once. Validation, both databases, the queue, Review and the export read these.
import { contact } from './descriptions/contact.js';
import { contactProduct } from './descriptions/contactProduct.js';
import { exhibition } from './descriptions/exhibition.js';
import { exhibitor } from './descriptions/exhibitor.js';
import { meeting } from './descriptions/meeting.js';
import { merge } from './descriptions/merge.js';
import { product } from './descriptions/product.js';
import { replacedVersion } from './descriptions/replacedVersion.js';
import { template } from './descriptions/template.js';

/** Parents come before their children. */
export const ENTITIES = { exhibition, exhibitor, contact, meeting, product, contactProduct, template, merge, replacedVersion };

export const ENTITY_NAMES = Object.keys(ENTITIES);

export const FOLLOW_UP_STATES = Object.keys(contact.fields.followUpState.labels);

const parentsOf = ({ fields }) =>
  Object.entries(fields)
    .filter(([, field]) => field.isParent)
    .map(([field, { entity }]) => ({ field, entity }));

/** For each entity, its parents as `{ field, entity }`. */
export const PARENTS = Object.fromEntries(ENTITY_NAMES.map((name) => [name, parentsOf(ENTITIES[name])]));

/** One text that identifies a record within an account. */
export const recordKey = (entity, id) => `${entity}/${id}`;

export const parentKeys = (entity, payload) =>
  PARENTS[entity]?.flatMap((link) => (payload?.[link.field] ? [recordKey(link.entity, payload[link.field])] : [])) ?? [];
