export const OWNER_NAME = 'Robin Hale';
export const WORK_ADDRESS = 'robin@fernhill.example';
export const HOME_ADDRESS = 'robin.hale@postbox.example';
export const STUDIO_ADDRESS = 'studio@kilnyard.example';

/** Mailboxes that stay unlinked, for trying Add Account. */
export const SPARE_ADDRESSES = {
  imap: 'spare@imap.example',
  google: 'spare@google.example',
  microsoft: 'spare@microsoft.example',
};

export const people = {
  ownerAtWork: `${OWNER_NAME} <${WORK_ADDRESS}>`,
  ownerAtHome: `${OWNER_NAME} <${HOME_ADDRESS}>`,
  accounts: 'Accounts <accounts@fernhill.example>',
  priya: 'Priya Nair <priya@fernhill.example>',
  tomasz: 'Tomasz Wójcik <tomasz@fernhill.example>',
  imogen: 'Imogen Clarke <imogen@fernhill.example>',
  printWorks: 'Print Works <dana@printworks.example>',
  restaurant: 'Marcus Oyelaran <marcus@saltandember.example>',
  landlord: 'Harbour Properties <lettings@harbourproperties.example>',
  claySupplier: 'Moorland Clay <orders@moorlandclay.example>',
  mother: 'Judith Hale <judith.hale@postbox.example>',
  brother: 'Owen Hale <owen@halefamily.example>',
  noor: 'Noor Haddad <noor@haddad.example>',
  felix: 'Felix Brandt <felix.brandt@postbox.example>',
  plumber: 'Reid Plumbing <callum@reidplumbing.example>',
  library: 'City Library <notices@citylibrary.example>',
  energySupplier: 'Brightwell Energy <bills@brightwell.example>',
};
