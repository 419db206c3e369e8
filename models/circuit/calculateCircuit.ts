import { calculateBranch, type Branch, type BranchInputs, type SolvedBranch } from './calculateBranch';

export type Topology =
  | 'single'
  | 'series'
  | 'parallelPerLed'
  | 'parallelShared'
  | 'matrix'
  | 'rgbCommonCathode'
  | 'rgbCommonAnode';

export interface CircuitInputs {
  topology: Topology;
  supplyVolts: number;
  /** One branch, except for RGB (three channels) and a planned array with a shorter string (two). */
  branches: BranchInputs[];
}

/** The totals cover the solved branches and are 0 when there are none. */
export interface Circuit {
  topology: Topology;
  supplyVolts: number;
  branches: Branch[];
  solvedBranches: SolvedBranch[];
  /** At least one branch is solved and the others are off. Save and Share require this. */
  isBuildable: boolean;
  totalCurrentAmps: number;
  /** The fraction of the supply's power that reaches the LEDs. */
  efficiency: number;
}

export function calculateCircuit(inputs: CircuitInputs): Circuit {
  const { topology, supplyVolts } = inputs;
  const branches = inputs.branches.map(calculateBranch);
  const solvedBranches = branches.filter((branch) => branch.status === 'solved');

  let totalCurrentAmps = 0;
  let totalLedWatts = 0;
  for (const branch of solvedBranches) {
    const { seriesCount, stringCount } = branch.inputs;
    totalCurrentAmps += stringCount * branch.load.ledCurrentAmps;
    totalLedWatts += stringCount * seriesCount * branch.load.ledWatts;
  }

  const isLit = solvedBranches.length > 0;
  return {
    topology,
    supplyVolts,
    branches,
    solvedBranches,
    isBuildable: isLit && branches.every(({ status }) => status === 'solved' || status === 'off'),
    totalCurrentAmps,
    efficiency: isLit ? totalLedWatts / (supplyVolts * totalCurrentAmps) : 0,
  };
}

export function isRgbTopology(topology: Topology): boolean {
  return topology === 'rgbCommonCathode' || topology === 'rgbCommonAnode';
}

/** Counts LED packages. The three channels of an RGB circuit are one package. */
export function countLeds({ topology, branches }: Circuit): number {
  if (isRgbTopology(topology)) return 1;
  return branches.reduce((sum, { inputs }) => sum + inputs.seriesCount * inputs.stringCount, 0);
}
