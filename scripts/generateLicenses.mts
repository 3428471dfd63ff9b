import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface PackageManifest {
  license: string;
  dependencies: Record<string, string>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

/** Joins hard-wrapped lines, so that the text reflows on a phone. */
function readLicenseText(directory: string): string {
  const fileNames = readdirSync(directory).filter((name) => /^licen[cs]e/i.test(name));
  const paragraphs = fileNames.sort().flatMap((name) => readFileSync(join(directory, name), 'utf8').split(/\n\s*\n/));
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

const licenses = Object.keys(readManifest('.').dependencies).map((name) => {
  const directory = join('node_modules', name);
  return { name, license: readManifest(directory).license, text: readLicenseText(directory) };
});
writeFileSync('assets/licenses.generated.json', `${JSON.stringify(licenses, null, 2)}\n`);
