import { getProjectLicenses } from 'generate-license-file';
import { readFileSync, writeFileSync } from 'node:fs';

async function writeLicences(): Promise<void> {
  const found = await getProjectLicenses('package.json', {
    omitVersions: true,
    exclude: ['/^stintbook-/'],
  });
  const licences = found.map(({ dependencies, content, notices }) => ({
    packages: [...new Set(dependencies)].sort(),
    text: [content, ...notices].join('\n\n').trim(),
  }));
  licences.push({ packages: ['Space Mono'], text: readFileSync('assets/fonts/OFL.txt', 'utf8') });
  licences.sort((a, b) => a.packages[0]!.localeCompare(b.packages[0]!));
  writeFileSync('assets/licences.json', `${JSON.stringify(licences, null, 1)}\n`);
}

void writeLicences();
