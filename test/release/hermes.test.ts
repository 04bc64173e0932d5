import { spawnSync } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from './expo';

// Node and Chromium have all of these, so no other test would notice one.
const LACKING = [
  '[2, 1].toSorted()',
  'Object.groupBy([], String)',
  'new Intl.Locale("fr")',
  'new Intl.ListFormat("fr")',
  'new Intl.RelativeTimeFormat("fr")',
  'new Intl.Segmenter("fr")',
  'new Intl.DateTimeFormat("fr").formatRange(0, 1)',
  'crypto.randomUUID()',
];
const PRESENT = ['new Intl.NumberFormat("fr").format(1)', '[2, 1].at(-1)'];

test.each(['app/src', 'contract/src'])('the linter refuses what Hermes lacks in %s', async (source) => {
  const folder = await mkdtemp(join(tmpdir(), 'tradesman-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const lines = [...PRESENT, ...LACKING];
  for (const file of ['.oxlintrc.json', '.oxlint-imports.json'])
    await cp(join(ROOT, file), join(folder, file));
  await mkdir(join(folder, source), { recursive: true });
  await writeFile(join(folder, source, 'sample.ts'), lines.map((line) => `console.log(${line});`).join('\n'));

  const oxlint = [join(ROOT, 'node_modules/oxlint/bin/oxlint'), '--format', 'json'];
  const { stdout } = spawnSync(process.execPath, oxlint, { cwd: folder, encoding: 'utf8' });
  const refused = JSON.parse(stdout).diagnostics.map(({ labels }) => lines[labels[0].span.line - 1]);
  expect(new Set(refused)).toEqual(new Set(LACKING));
});
