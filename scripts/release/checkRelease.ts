import { RESOURCES } from '@/i18n/resources';
import { createTemporaryDirectory } from '@scripts/node/createTemporaryDirectory';
import { checkAndroidProject, readAndroidProject } from './androidProject';
import { checkAutolinking, listLocalModules, resolveLinkedPackages } from './autolinking';
import { checkBundleSources, readBundle } from './bundle';
import { HAS_HERMES_COMPILER, runExport, runPrebuild } from './expoCommands';
import { checkIosProject, readIosProject } from './iosProject';

const PROMPT_BY_LANGUAGE = Object.fromEntries(
  Object.entries(RESOURCES).map(([languageCode, { translation }]) => [
    languageCode,
    translation.permissions.musicLibrary,
  ]),
);

async function checkNativeProjects(): Promise<string[]> {
  const projectRoot = createTemporaryDirectory();
  runPrebuild(projectRoot);
  const iosPackages = resolveLinkedPackages('ios');
  const androidPackages = resolveLinkedPackages('android');
  const androidProject = await readAndroidProject(
    projectRoot,
    androidPackages.gradleProjectDirectories,
  );
  return [
    ...checkAutolinking('ios', iosPackages.packageNames, listLocalModules('ios')),
    ...checkAutolinking('android', androidPackages.packageNames, listLocalModules('android')),
    ...checkIosProject(readIosProject(projectRoot), PROMPT_BY_LANGUAGE),
    ...checkAndroidProject(androidProject),
  ];
}

function checkBundles(): string[] {
  const exportDirectory = createTemporaryDirectory();
  runExport(exportDirectory);
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
  return (['ios', 'android'] as const).flatMap((platform) => {
    const { sizeBytes, sourcePaths } = readBundle(exportDirectory, platform);
    const sizeMb = (sizeBytes / 1e6).toFixed(1);
    console.log(`${platform}: ${sizeMb} MB of ${format} from ${sourcePaths.length} source files`);
    return checkBundleSources(platform, sourcePaths);
  });
}

function reportErrors(subject: string, errorMessages: string[]): void {
  console.log(`${subject}: ${errorMessages.length === 0 ? 'OK' : 'FAILED'}`);
  for (const message of errorMessages) {
    console.error(`  ${message}`);
    process.exitCode = 1;
  }
}

async function checkRelease(): Promise<void> {
  reportErrors('Native projects', await checkNativeProjects());
  reportErrors('Bundles', checkBundles());
}

void checkRelease();
