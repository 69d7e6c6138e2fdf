import { writeFileSync } from 'node:fs';

import { createLicenseList, LICENSE_LIST_PATH } from './licenses/licenseList';
import { listShippedPackages } from './licenses/shippedPackages';

const licenseList = createLicenseList(await listShippedPackages());
writeFileSync(LICENSE_LIST_PATH, `${JSON.stringify(licenseList, null, 2)}\n`);
console.log(`Wrote ${licenseList.components.length} components to ${LICENSE_LIST_PATH}`);
