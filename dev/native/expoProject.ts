import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.ts', 'tsconfig.json', 'assets', 'modules'];

interface LinkedModule {
  packageName: string;
  modules?: { class: string }[];
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
}

interface LinkedLibraries {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

function run(tool: string, args: string[], cwd: string): string {
  return execFileSync(process.execPath, [require.resolve(tool), ...args], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

/** Everything with native code that a build for the platform takes in. */
export function autolink(platform: 'ios' | 'android') {
  const ask = (command: string) =>
    JSON.parse(run('expo/bin/autolinking', [command, '-p', platform, '--json'], ROOT));
  const { modules }: { modules: LinkedModule[] } = ask('resolve');
  const { dependencies }: LinkedLibraries = ask('react-native-config');
  const projects = modules.flatMap((module) => module.projects ?? []);

  return {
    packages: [...modules.map((module) => module.packageName), ...Object.keys(dependencies)],
    moduleClasses: [
      ...modules.flatMap((module) => module.modules ?? []).map((swift) => swift.class),
      ...projects.flatMap((project) => project.modules).map((kotlin) => kotlin.classifier),
    ],
    androidProjects: [
      ...projects,
      ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
    ].map((project) => project.sourceDir),
  };
}

/** Generates both native projects in a new temporary folder, and gives that folder. */
export function prebuildCopy(): string {
  const copy = mkdtempSync(path.join(tmpdir(), 'sidebearing-prebuild-'));
  for (const input of PREBUILD_INPUTS)
    cpSync(path.join(ROOT, input), path.join(copy, input), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  run('expo/bin/cli', ['prebuild', '--no-install'], copy);
  return copy;
}
