import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import difference from 'lodash/difference';

import { accountLinks } from '@/app/account/routes';
import { adminLinks } from '@/app/admin/routes';
import { authLinks } from '@/app/auth/routes';
import { customerLinks } from '@/app/customer/routes';
import { driverLinks } from '@/app/driver/routes';
import { SCREEN_CASES } from '@/test/audit/screenCases';

function listRouteNames(screens) {
  return Object.entries(screens).flatMap(([name, config]) =>
    config.screens ? listRouteNames(config.screens) : [name],
  );
}

// `sharedScreens` are audited under the account of an earlier row.
test.each([
  { accountName: 'signedOut', links: authLinks, sharedScreens: {} },
  { accountName: 'customer', links: customerLinks, sharedScreens: authLinks.screens },
  { accountName: 'driver', links: driverLinks, sharedScreens: accountLinks },
  { accountName: 'admin', links: adminLinks, sharedScreens: accountLinks },
])('the screen audit has a case for every $accountName route', ({ accountName, links, sharedScreens }) => {
  const auditedNames = SCREEN_CASES[accountName].map(
    ({ path }) => findFocusedRoute(getStateFromPath(path, links)).name,
  );

  expect(difference(listRouteNames(links.screens), auditedNames, Object.keys(sharedScreens))).toEqual([]);
});
