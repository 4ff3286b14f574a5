import type { TableSchema } from './tableSchema';

function addBillingAliases(aliases: string[]): string[] {
  return [...aliases.map((alias) => `Billing ${alias}`), ...aliases];
}

const CLIENT_ALIASES = {
  name: ['Display name', 'Client name', 'Customer name', 'Name', 'Client', 'Customer'],
  company: ['Company name', 'Company', 'Organization', 'Organisation', 'Business name'],
  contactName: ['Contact name', 'Full name'],
  firstName: ['First name', 'Contact first name'],
  lastName: ['Last name', 'Contact last name', 'Surname'],
  email: ['Email', 'Email address', 'Email ID', 'Contact email', 'Client email', 'Customer email'],
  street: addBillingAliases([
    'Address line 1',
    'Address 1',
    'Street 1',
    'Street address',
    'Street',
    'Address',
  ]),
  street2: addBillingAliases(['Address line 2', 'Address 2', 'Street 2', 'Apt/Suite']),
  city: addBillingAliases(['City', 'Town', 'Town/City']),
  state: addBillingAliases(['State', 'Province', 'State/Province', 'Province/State', 'County']),
  postalCode: [
    ...addBillingAliases(['Postal code', 'Postcode', 'ZIP', 'ZIP code', 'Postal code/ZIP code']),
    'Billing code',
  ],
  country: addBillingAliases(['Country']),
  taxId: ['Tax ID', 'VAT number', 'VAT no', 'VAT ID', 'Tax number', 'GSTIN', 'ABN'],
  terms: ['Payment terms', 'Payment terms (days)', 'Terms', 'Terms (days)'],
  language: ['Language'],
};

export type ClientField = keyof typeof CLIENT_ALIASES;

export const CLIENT_SCHEMA: TableSchema<ClientField> = {
  aliases: CLIENT_ALIASES,
  nameFields: ['name', 'company', 'contactName', 'firstName', 'lastName'],
  summableFields: [],
};
