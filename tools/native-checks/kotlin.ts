import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { findFiles, runCommand } from './project';
import { buildSampleTimeline } from './sample-timeline';

/** Debian's junit4 and libgoogle-gson-java install here. */
const JAR_DIRECTORY = process.env.SKYSILL_JAR_DIRECTORY ?? '/usr/share/java';
const LIBRARY_JARS = ['junit4.jar', 'hamcrest.jar', 'gson.jar'].map((name) =>
  path.join(JAR_DIRECTORY, name),
);

export function lintKotlin(): void {
  runCommand('ktlint', ['--relative', 'modules/*/android/src/**/*.kt']);
}

/** Compiles each module's `core` package, which imports nothing from Android, and runs its tests. */
export function testKotlin(outputDirectory: string): void {
  const timelineFile = path.join(outputDirectory, 'timeline.json');
  writeFileSync(timelineFile, JSON.stringify(buildSampleTimeline()));
  process.env.SKYSILL_SAMPLE_TIMELINE = timelineFile;

  for (const androidDirectory of findFiles('modules/*/android')) {
    const moduleName = path.basename(path.dirname(androidDirectory));
    const jar = path.join(outputDirectory, `${moduleName}.jar`);
    console.log(moduleName);
    compileModule(androidDirectory, jar);
    runTests(androidDirectory, jar);
  }
}

function compileModule(androidDirectory: string, jar: string): void {
  const sources = findFiles('src/{main/java/**/core,test/java/**}/*.kt', androidDirectory);
  const classpath = LIBRARY_JARS.join(path.delimiter);
  runCommand('kotlinc', [...sources, '-Werror', '-cp', classpath, '-include-runtime', '-d', jar]);
}

/** The working directory is the module's, as under Gradle. */
function runTests(androidDirectory: string, jar: string): void {
  const testRoot = path.join(androidDirectory, 'src/test/java');
  const classNames = findFiles('**/*Test.kt', testRoot).map((file) =>
    path.relative(testRoot, file).replace(/\.kt$/, '').replaceAll(path.sep, '.'),
  );
  const classpath = [jar, ...LIBRARY_JARS].join(path.delimiter);
  runCommand(
    'java',
    ['-cp', classpath, 'org.junit.runner.JUnitCore', ...classNames],
    androidDirectory,
  );
}
