// One supplier from show to show.
import { adding } from '../records/edits.js';
import { oncePerRecord } from '../records/perRecord.js';
import { companyKey } from '../search/duplicates.js';

export const supplierKey = oncePerRecord(({ company }) => companyKey(company) || company);

export const sameSupplierAmong = (exhibitors, supplier) =>
  exhibitors.includes(supplier) ? supplier : exhibitors.find((other) => supplierKey(other) === supplierKey(supplier));

/** The `earlier` exhibitors whose company is not among the `present` ones, each company once. */
export function missingSuppliers(earlier, present) {
  const known = new Set(present.map(supplierKey));
  return earlier.filter((exhibitor) => !known.has(supplierKey(exhibitor)) && known.add(supplierKey(exhibitor)));
}

/** Halls and booths change from show to show, and notes stay with the visit that they are about. */
export const planSupplierEdit = ({ company, website, country }, exhibitionId, id) =>
  adding('exhibitor', id, { exhibitionId, company, website, country });
