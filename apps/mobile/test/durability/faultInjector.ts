import { readdirSync, statSync, truncateSync } from 'node:fs';
import path from 'node:path';

/** `effect` is how much of the step is performed before its `outcome`. */
const FAULT_KINDS = {
  failure: { effect: 'none', outcome: 'reject' },
  partialWriteFailure: { effect: 'partial', outcome: 'reject' },
  failureAfterEffect: { effect: 'full', outcome: 'reject' },
  permanentFailureAfterEffect: { effect: 'full', outcome: 'rejectAll' },
  exit: { effect: 'none', outcome: 'exit' },
  partialWriteExit: { effect: 'partial', outcome: 'exit' },
};

export interface Fault {
  stepIndex: number;
  kind: keyof typeof FAULT_KINDS;
}

/** One call of a file, archive, export, network or database adapter. */
export interface Step {
  name: string;
  isReadOnly: boolean;
  /** The absolute path of the file or directory that the step writes piece by piece. */
  outputPath?: string;
}

export function listFaults(steps: Step[]): Fault[] {
  return steps.flatMap(({ isReadOnly, outputPath }, stepIndex) => {
    const possibleEffects = { none: true, partial: outputPath !== undefined, full: !isReadOnly };
    return Object.entries(FAULT_KINDS)
      .filter(([, { effect }]) => possibleEffects[effect])
      .map(([kind]) => ({ stepIndex, kind }));
  });
}

function truncateToHalf(absolutePath: string) {
  const stats = statSync(absolutePath);
  if (stats.isFile()) return truncateSync(absolutePath, Math.floor(stats.size / 2));
  for (const name of readdirSync(absolutePath)) truncateToHalf(path.join(absolutePath, name));
}

/** Records the steps of one process after `startRecording`, and injects at most one fault. */
export class FaultInjector {
  steps: Step[] = [];
  /** The outcome of the fault, once it has been injected. */
  outcome?: string;
  private fault?: Fault;
  private onExit?: () => void;
  private readonly startedCalls: Promise<unknown>[] = [];

  /** From the call of `onExit`, no step starts or returns. */
  startRecording(fault?: Fault, onExit?: () => void) {
    Object.assign(this, { steps: [], outcome: undefined, fault, onExit });
  }

  async runStep<Result>(step: Step, performStep: () => Promise<Result>): Promise<Result> {
    if (this.outcome === 'exit' || this.outcome === 'rejectAll') return this.applyOutcome();
    const stepIndex = this.steps.push(step) - 1;
    if (stepIndex !== this.fault?.stepIndex) {
      const call = performStep();
      this.startedCalls.push(call);
      return call.finally(() => this.outcome === 'exit' && this.applyOutcome());
    }

    const { effect, outcome } = FAULT_KINDS[this.fault.kind];
    if (effect !== 'none') await performStep();
    if (effect === 'partial' && step.outputPath) truncateToHalf(step.outputPath);
    this.outcome = outcome;
    if (outcome === 'exit') this.onExit();
    return this.applyOutcome();
  }

  async waitForStartedCalls() {
    await Promise.allSettled(this.startedCalls);
  }

  private applyOutcome(): Promise<never> {
    return this.outcome === 'exit'
      ? new Promise(() => {})
      : Promise.reject(new Error('injected EIO'));
  }
}
