import type { ESeries } from '@/constants/eSeries';
import type { GraphType } from '@/constants/graphTypes';
import { SUPPLY_VOLTS_LIMITS } from '@/constants/inputLimits';
import { isLedStrip } from '@/models/led/ledCompatibility';
import type { Led } from '@/models/led/ledSchema';
import { formatEnteredQuantity } from '@/utils/formatQuantity';
import { isAtLeast } from '@/utils/isAtLeast';
import { parseBoundedNumber } from '@/utils/parseBoundedNumber';
import type { ParseResult } from '@/utils/parseDecimal';

import { buildCurrentVoltageSpec } from './buildCurrentVoltageSpec';
import { buildPowerCurrentSpec } from './buildPowerCurrentSpec';
import { buildResistanceSupplySpec } from './buildResistanceSupplySpec';
import type { ChartSpec } from './chartTypes';
import { calculateEmitterBranch, findLowestForwardVolts, listEmitters } from './emitters';
import { explainMissingCurve } from './explainMissingCurve';
import type { GraphField, GraphTexts } from './graphForm';

const MIN_SUPPLY_SPAN_VOLTS = 0.1;

export interface GraphInputs {
  type: GraphType;
  led: Led;
  texts: GraphTexts;
  eSeries: ESeries;
}

export interface GraphFieldError {
  field: GraphField;
  message: string;
}

/** An empty graph has field errors when other inputs would fill it, and none when the part is the cause. */
export type Graph =
  | { status: 'plotted'; spec: ChartSpec; warning?: string }
  | { status: 'empty'; title: string; message: string; errors: GraphFieldError[] };

const STRIP_GRAPH: Graph = {
  status: 'empty',
  title: 'No resistor to plot',
  message: 'This strip limits its own current, so it needs no resistor. Pick another LED.',
  errors: [],
};

function listParseErrors(field: GraphField, result: ParseResult): GraphFieldError[] {
  return result.isValid ? [] : [{ field, message: result.message }];
}

function createInvalidGraph(errors: GraphFieldError[]): Graph {
  return {
    status: 'empty',
    title: 'Nothing to plot yet',
    message: 'Correct the supply above to see the graph.',
    errors,
  };
}

/** Calls `buildSpec` if `supplyVolts`, the value of `field`, lights at least one emitter. */
function buildSupplyGraph(
  { led, eSeries }: GraphInputs,
  field: GraphField,
  supplyVolts: number,
  buildSpec: () => ChartSpec,
): Graph {
  const emitters = listEmitters(led);
  const unlitEmitters = emitters.filter(
    (emitter) => calculateEmitterBranch(emitter, supplyVolts, eSeries).status === 'supplyTooLow',
  );
  if (unlitEmitters.length === 0) return { status: 'plotted', spec: buildSpec() };

  if (unlitEmitters.length < emitters.length) {
    const names = unlitEmitters.map(({ name }) => name.toLowerCase()).join(' and ');
    return { status: 'plotted', spec: buildSpec(), warning: `Supply too low for ${names}` };
  }
  const requiredVoltage = formatEnteredQuantity(findLowestForwardVolts(emitters), 'V');
  return {
    status: 'empty',
    title: 'Supply too low for this LED',
    message: `${formatEnteredQuantity(supplyVolts, 'V')} leaves nothing for the resistor, so there is nothing to plot.`,
    errors: [{ field, message: `Enter more than ${requiredVoltage}.` }],
  };
}

function evaluateCurrentVoltage({ led }: GraphInputs): Graph {
  const explanation = explainMissingCurve(led);
  if (explanation === null) return { status: 'plotted', spec: buildCurrentVoltageSpec([led]) };
  return { status: 'empty', title: 'No curve for this part', message: explanation, errors: [] };
}

function evaluateResistanceSupply(inputs: GraphInputs): Graph {
  const { led, texts, eSeries } = inputs;
  if (isLedStrip(led)) return STRIP_GRAPH;

  const min = parseBoundedNumber(texts.minSupplyVolts, SUPPLY_VOLTS_LIMITS);
  const max = parseBoundedNumber(texts.maxSupplyVolts, SUPPLY_VOLTS_LIMITS);
  if (!min.isValid || !max.isValid) {
    return createInvalidGraph([
      ...listParseErrors('minSupplyVolts', min),
      ...listParseErrors('maxSupplyVolts', max),
    ]);
  }
  if (!isAtLeast(max.value, min.value + MIN_SUPPLY_SPAN_VOLTS)) {
    const message = `The range must end at least ${MIN_SUPPLY_SPAN_VOLTS} V above ${min.value} V.`;
    return createInvalidGraph([{ field: 'maxSupplyVolts', message }]);
  }
  return buildSupplyGraph(inputs, 'maxSupplyVolts', max.value, () =>
    buildResistanceSupplySpec(led, { min: min.value, max: max.value }, eSeries),
  );
}

function evaluatePowerCurrent(inputs: GraphInputs): Graph {
  const { led, texts, eSeries } = inputs;
  if (isLedStrip(led)) return STRIP_GRAPH;

  const supply = parseBoundedNumber(texts.supplyVolts, SUPPLY_VOLTS_LIMITS);
  if (!supply.isValid) return createInvalidGraph(listParseErrors('supplyVolts', supply));
  return buildSupplyGraph(inputs, 'supplyVolts', supply.value, () =>
    buildPowerCurrentSpec(led, supply.value, eSeries),
  );
}

const EVALUATORS: Record<GraphType, (inputs: GraphInputs) => Graph> = {
  currentVoltage: evaluateCurrentVoltage,
  resistanceSupply: evaluateResistanceSupply,
  powerCurrent: evaluatePowerCurrent,
};

export function evaluateGraph(inputs: GraphInputs): Graph {
  return EVALUATORS[inputs.type](inputs);
}
