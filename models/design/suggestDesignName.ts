import type { Calculation } from '@/models/calculator/evaluateForm';
import { countLeds } from '@/models/circuit/calculateCircuit';
import { formatCount, formatQuantity } from '@/utils/formatQuantity';
import { parseName } from '@/utils/parseName';

/** Suggests `5 mm red on 5 V`, `12 × 5 mm blue on 12 V` or `3 LEDs on 12 V`. */
export function suggestDesignName({ form, circuit, led }: Calculation): string {
  if (circuit === null) return '';

  const ledCount = countLeds(circuit);
  const supply = `on ${formatQuantity(circuit.supplyVolts, 'V')}`;
  const specificName = led && `${ledCount > 1 ? `${ledCount} × ` : ''}${led.name} ${supply}`;
  if (specificName && parseName(specificName).isValid) return specificName;

  if (form.type === 'rgb') return `RGB LED ${supply}`;
  return `${ledCount === 1 ? 'LED' : formatCount(ledCount, 'LED')} ${supply}`;
}
