/** Writes the licences of the libraries in the phone app, for its Licences screen. */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { bundleApp, packagesOf } from './android/bundle';
import { inScratchFolder } from './companionArchive/files';
import { licenceOf } from './packageLicence';

const apache = (name: string, holder: string) => ({
  name,
  licence: 'Apache-2.0',
  text: `Copyright ${holder}. Licensed under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0`,
});

/** What Gradle adds to the app. */
const JVM_LIBRARIES = [
  apache('AndroidX', 'The Android Open Source Project'),
  apache('Kotlin and kotlinx.serialization', 'JetBrains s.r.o. and contributors'),
  {
    name: 'Bouncy Castle',
    licence: 'MIT',
    text: 'Copyright The Legion of the Bouncy Castle Inc. https://www.bouncycastle.org/licence.html',
  },
  {
    name: 'dnsjava',
    licence: 'BSD-3-Clause',
    text: 'Copyright Brian Wellington, VeriSign and the dnsjava authors. https://github.com/dnsjava/dnsjava/blob/master/LICENSE',
  },
  {
    name: 'Skia',
    licence: 'BSD-3-Clause',
    text: 'Copyright Google Inc. https://skia.googlesource.com/skia/+/main/LICENSE',
  },
  {
    name: 'SLF4J',
    licence: 'MIT',
    text: 'Copyright QOS.ch Sarl. https://www.slf4j.org/license.html',
  },
];

const folders = await inScratchFolder(async (folder) =>
  packagesOf((await bundleApp(folder)).sources),
);
const packages = await Promise.all(folders.map(licenceOf));
const libraries = [
  ...new Map([...packages, ...JVM_LIBRARIES].map((library) => [library.name, library])).values(),
];
libraries.sort((a, b) => a.name.localeCompare(b.name, 'en'));
await writeFile(
  join(import.meta.dirname, '../src/assets/licences.json'),
  `${JSON.stringify(libraries, null, 2)}\n`,
);
