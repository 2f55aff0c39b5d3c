import { Presets, SingleBar } from 'cli-progress';

/** Shows a bar on standard error while `action` runs. A log file gets one line every two seconds. */
export async function runWithProgressBar<Result>(
  label: string,
  total: number,
  action: (incrementProgress: (amount: number) => void) => Promise<Result>,
): Promise<Result> {
  const format = `${label} {bar} {percentage}% | {duration_formatted}`;
  const progressBar = new SingleBar({ format, noTTYOutput: true }, Presets.shades_classic);
  progressBar.start(total, 0);
  try {
    return await action((amount) => progressBar.increment(amount));
  } finally {
    progressBar.stop();
  }
}
