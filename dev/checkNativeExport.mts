// Fails when a native bundle contains a module from dev/ or tests/, or exceeds its bytecode budget.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

const EXPORT_DIRECTORY = 'build/native';

// The Hermes bytecode of a near-empty app with the same libraries.
const BASELINE_BYTES = { ios: 4_130_000, android: 4_310_000 };
const MAX_SIZE_RATIO = 1.15;

async function readJson<Value>(relativePath: string): Promise<Value> {
  return JSON.parse(await readFile(path.join(EXPORT_DIRECTORY, relativePath), 'utf8')) as Value;
}

const { fileMetadata } = await readJson<{ fileMetadata: Record<'ios' | 'android', { bundle: string }> }>(
  'metadata.json',
);

for (const platform of ['ios', 'android'] as const) {
  const { bundle } = fileMetadata[platform];
  const { sources } = await readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/app/_layout.tsx')) {
    throw new Error(
      `${platform} source map must list /app/_layout.tsx; its paths start with ${sources.at(-1)}`,
    );
  }

  const forbiddenSources = sources.filter((source) => /^\/(dev|tests)\//.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: nothing from dev/ or tests/`);
  if (!bundle.endsWith('.hbc')) continue;

  const { size } = await stat(path.join(EXPORT_DIRECTORY, bundle));
  const sizeRatio = size / BASELINE_BYTES[platform];
  console.log(`${platform}: ${size} bytes of bytecode, ${sizeRatio.toFixed(3)} × baseline`);
  if (sizeRatio > MAX_SIZE_RATIO) throw new Error(`${platform} sizeRatio must be at most ${MAX_SIZE_RATIO}`);
}
