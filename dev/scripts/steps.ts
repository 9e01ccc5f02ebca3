import { SetupError } from './project';

/** Runs every step, even after a failure, and then throws an error that names those that failed. */
export function runSteps(steps: Record<string, () => void>): void {
  const failedNames: string[] = [];
  for (const [name, runStep] of Object.entries(steps)) {
    console.log(`\n== ${name}`);
    try {
      runStep();
    } catch (error) {
      if (!(error instanceof SetupError)) throw error;
      console.error(error.message);
      failedNames.push(name);
    }
  }
  if (failedNames.length > 0) throw new SetupError(`\nFailed steps: ${failedNames.join(', ')}`);
}
